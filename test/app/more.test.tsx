import { randomUUID } from 'node:crypto';

import { router } from 'expo-router';

import {
  fireEvent,
  screen,
  see,
  seeNo,
  signedIn,
  staff,
  tap,
  tapThrough,
  type,
  untilFetchedAhead,
  waitFor,
} from '../support/app';
import { allowPushes, nextPush } from '../support/pushes';

let student, phone;

beforeAll(async () => {
  await staff.addFaq({ id: 'pause', question: 'Can I pause a course?', answer: 'For six months.' });
  await staff.addFaq({
    id: 'credit',
    question: 'Where do I send my résumé?',
    answer: 'Do not pause.',
  });
});

beforeEach(async () => {
  student = await staff.addStudent();
  phone = await signedIn(student);
  await untilFetchedAhead(phone);
});

describe('the web campus', () => {
  const page = () => screen.getByTestId('web-page');

  test('acceptance 10: it opens already logged in', async () => {
    await tap('Web campus');
    expect(await see(/Logged in with student number 4711/)).toBeVisible();
  });

  test('opens at its own login page when the link fails', async () => {
    phone.connection.fail(/web-link/, 'refusal');
    await tap('Web campus');
    expect(await see(/You are not logged in/)).toBeVisible();
  });

  test('sends other sites outside, even ones whose address begins like its own', async () => {
    await tap('Web campus');
    await see(/Logged in/);
    const { origin } = new URL(page().props.url);
    const stays = [`${origin}/campus/exams`, `${origin}@example.org/`].map(
      page().props.onFollowLink
    );
    expect([stays, phone.outside]).toEqual([[true, false], [`${origin}@example.org/`]]);
  });

  test('comes back with a new link after its process has crashed', async () => {
    await tap('Web campus');
    await see(/Logged in/);
    const { url } = page().props;
    fireEvent(page(), 'crash');
    await see(/Logged in/);
    expect(page().props.url).not.toBe(url);
  });

  test('has no cookie left after sign-out', async () => {
    await tap('Web campus');
    await see(/Logged in/);
    await tapThrough('Close', 'More', 'Sign out', 'Sign out now');
    await see('Welcome');
    expect(phone.cookie).toBe('');
  });
});

describe('the FAQ, offline', () => {
  beforeEach(async () => {
    phone.setNetwork('none');
    await tapThrough('More', 'FAQ');
  });

  test('acceptance 11: typing a word leaves only the questions that have it', async () => {
    await type('Search the questions', 'pause');
    await seeNo('Where do I send my résumé?');
    expect(screen.getByText('Can I pause a course?')).toBeVisible();
  });

  test('is searched without regard to case and accents', async () => {
    await type('Search the questions', 'RESUME');
    await seeNo('Can I pause a course?');
    expect(screen.getByText('Where do I send my résumé?')).toBeVisible();
  });

  test('opens an answer at a tap', async () => {
    await tap('Can I pause a course?');
    expect(await see('For six months.')).toBeVisible();
  });

  test('leads to a mail to technical support', async () => {
    await tap('Still need help?');
    expect(await screen.findByLabelText('To: Technical support')).toBeVisible();
  });
});

describe('news', () => {
  const post = fields => staff.postNews({ title: `News ${randomUUID()}`, ...fields });

  test('that was listed reads offline', async () => {
    await tapThrough('More', 'News');
    const { title } = await post();
    await see(title);
    phone.setNetwork('none');
    await tap(title);
    expect(await see('until ten')).toBeVisible();
  });

  test('opens only safe links', async () => {
    await tapThrough('More', 'News');
    const { title } = await post({
      bodyMarkdown: '[Call](tel:123) or [read on](https://example.org/)',
    });
    await tapThrough(title, 'Call', 'read on');
    expect(phone.outside).toEqual(['https://example.org/']);
  });

  test('opens from its push', async () => {
    await allowPushes(phone);
    (await nextPush(phone, (await post()).title)).tap();
    expect(await see('until ten')).toBeVisible();
  });

  test('that has been deleted says so', async () => {
    await allowPushes(phone);
    const item = await post();
    const push = await nextPush(phone, item.title);
    await staff.delete(`/news/${item.id}`);
    push.tap();
    expect(await see('No longer available')).toBeVisible();
  });
});

describe('notification settings', () => {
  const toggle = name => screen.getByRole('switch', { name });
  const saves = () =>
    phone.connection.replies.filter(({ line }) => line === 'PATCH /me/settings').length;

  async function openOnAnotherPhone(settings?) {
    await signedIn(student, settings);
    await tapThrough('More', 'Notification settings');
    await see('Quiet hours');
  }

  beforeEach(() => tapThrough('More', 'Notification settings'));

  test('keep a toggle on the server', async () => {
    await tap('Grades');
    await waitFor(() => expect(saves()).toBe(1));
    await openOnAnotherPhone();
    expect(toggle('Grades')).not.toBeChecked();
  });

  test('say so and go back when a toggle cannot be saved', async () => {
    phone.setNetwork('none');
    await tap('Grades');
    await see(/could not be saved/);
    await waitFor(() => expect(toggle('Grades')).toBeChecked());
  });

  test('link to the system settings when permission is denied', async () => {
    phone.device.push.requestPermission = async () => 'denied';
    await tapThrough('Allow notifications', 'Open system settings');
    expect(phone.outside).toEqual(['settings']);
  });

  test('keep quiet hours of any span', async () => {
    await tapThrough(
      'Quiet hours',
      'From 22:00 until 07:00',
      'From: an hour later',
      'Until: 15 minutes earlier',
      'Save'
    );
    await waitFor(() => expect(saves()).toBe(2));
    expect(await see('From 23:00 until 06:45')).toBeVisible();
  });

  test('move quiet hours along into another time zone', async () => {
    await tap('Quiet hours');
    await waitFor(() => expect(saves()).toBe(1));
    await openOnAnotherPhone({ timeZone: 'America/New_York' });
    expect(await see('America/New York')).toBeVisible();
  });
});

test('a link to a screen that does not exist has a way back', async () => {
  router.push('/no/such/screen');
  await tap('Back');
  expect(await see('Latest grades')).toBeVisible();
});

test('a crash in one screen shows a way back', async () => {
  const silence = jest.spyOn(console, 'error').mockReturnValue();
  phone.device.web.Page = () => {
    throw new Error('The view broke');
  };
  await tap('Web campus');
  await see('Something went wrong');
  silence.mockRestore();
  await tap('Back');
  expect(await see('Latest grades')).toBeVisible();
});
