import { MB } from '@fernleaf/contract';

import {
  goBack,
  screen,
  see,
  signedIn,
  staff,
  tap,
  tapThrough,
  type,
  untilFetchedAhead,
  waitFor,
} from '../support/app';
import { JPEG, pdfOf, PNG } from '../support/files';
import { allowPushes, nextPush } from '../support/pushes';

const MAIL_TAB = /^Mail(, \d+ unread)?$/;
let student, phone;

beforeEach(async () => {
  student = await staff.addStudent();
  phone = await signedIn(student);
  await untilFetchedAhead(phone);
});

describe('in Compose, with a message typed', () => {
  const typedBody = () => screen.getByLabelText('Message').props.value;

  beforeEach(async () => {
    await tapThrough(MAIL_TAB, 'New', 'To: Study support', 'Technical support');
    await type('Subject', 'Help');
    await type('Message', 'It will <b>not</b> open.');
  });

  test('acceptance 7: mail sent offline shows as queued, and as sent after reconnecting', async () => {
    phone.setNetwork('none');
    await tap('Send');
    await see('Queued');

    phone.setNetwork('mobile');
    await see('Sent');
    expect(await staff.mailFrom(student)).toMatchObject([
      {
        counterpart: 'tech_support',
        subject: 'Help',
        messages: [{ body: 'It will <b>not</b> open.' }],
      },
    ]);
  });

  test('acceptance 8: a 12 MB file is rejected with a size message', async () => {
    phone.willPick('thesis.pdf', pdfOf('', 12 * MB));
    await tap('Attach a file');
    expect(await see('This file is too large (12.0 MB). The limit is 10 MB.')).toBeVisible();
  });

  test('a file that is no PDF, JPG or PNG is refused, and the text stays', async () => {
    phone.willPick('scan.pdf', 'plain words');
    await tap('Attach a file');
    await see('This file is not a PDF, JPG or PNG.');
    expect(typedBody()).toBe('It will <b>not</b> open.');
  });

  test('a photo arrives under its own name', async () => {
    phone.willPick('Prüfung & SCAN.JPEG', JPEG);
    await tap('Attach a photo');
    await see('Prüfung & SCAN.JPEG');
    await tap('Send');
    await see('Sent');
    const [{ messages }] = await staff.mailFrom(student);
    expect(messages[0].attachment).toMatchObject({
      fileName: 'Prüfung & SCAN.JPEG',
      sizeBytes: JPEG.length,
    });
  });

  test('a blank subject is refused beside its field', async () => {
    await type('Subject', '  ');
    await tap('Send');
    expect(await see('Enter a subject.')).toBeVisible();
  });

  test('mail to a tutor needs a course', async () => {
    await tapThrough('To: Technical support', 'Tutor', 'Send');
    expect(await see(/Choose the course/)).toBeVisible();
  });

  test('the text is still there after the app was killed', async () => {
    await screen.findByDisplayValue('Help');
    phone.launch();
    await tapThrough(MAIL_TAB, 'New');
    await screen.findByDisplayValue('Help');
    expect(typedBody()).toBe('It will <b>not</b> open.');
  });

  test('Send says so and keeps the form if the phone cannot store the message', async () => {
    phone.device.storage.capacity = 0;
    await tap('Send');
    await see(/could not store this/);
    expect(typedBody()).toBe('It will <b>not</b> open.');
  });

  test('three refusals fail it with the reason, and Resend delivers it', async () => {
    phone.connection.fail(/POST \/threads/, 'refusal', 3);
    await tap('Send');
    await see('Failed');
    expect(screen.getByText('The campus has a problem right now.')).toBeVisible();

    await tap('Resend');
    expect(await see('Sent')).toBeVisible();
  });

  test('discarding a failed message lets the reply behind it go', async () => {
    phone.connection.fail(/POST \/threads/, 'refusal', 3);
    await tap('Send');
    await see('Failed');
    await type('Write a reply', 'Never mind.');
    await tapThrough('Send', 'Discard', 'Discard message');
    await see('Sent');
    expect(await staff.mailFrom(student)).toMatchObject([
      { subject: 'Help', messages: [{ body: 'Never mind.' }] },
    ]);
  });

  test('signing out warns of mail that is still queued', async () => {
    phone.setNetwork('none');
    await tap('Send');
    await see('Queued');
    await goBack();
    await tapThrough('More', 'Sign out');
    expect(await see('1 message has not been sent and will be lost.')).toBeVisible();
  });
});

describe('with two unread messages from staff', () => {
  let thread;

  beforeEach(async () => {
    thread = await staff.writeTo(student, { subject: 'Your exam', bodies: ['One', 'Two'] });
    await see('2 unread messages');
  });

  test('acceptance 9: opening the thread clears its dot and the count on Home', async () => {
    await tapThrough('Mail, 2 unread', '2 unread');
    await see('One');
    await goBack();
    await see('Inbox');
    await waitFor(() => expect(screen.queryAllByLabelText(/unread/).length).toBe(0));
    await tap('Home');
    expect(await see('No unread mail')).toBeVisible();
  });

  test('a thread read offline stays read after a restart and a reconnect', async () => {
    await waitFor(() => expect(phone.device.storage.dump()).toContain('"body":"Two"'));
    phone.setNetwork('none');
    await tapThrough(MAIL_TAB, 'Your exam');
    await see('One');
    phone.launch();
    await see('No unread mail');

    phone.setNetwork('wifi');
    await waitFor(async () =>
      expect(await staff.mailFrom(student)).toMatchObject([{ unreadForStudent: 0 }])
    );
    expect(screen.getByText('No unread mail')).toBeVisible();
  });

  test('a further message appears in the open thread, and its attachment opens', async () => {
    await tapThrough(MAIL_TAB, 'Your exam');
    await staff.reply(thread, 'Three', { attachment: await staff.upload('Plan.png', PNG) });
    await tap('Open Plan.png');
    await waitFor(() => expect(phone.device.files.opened).toEqual([PNG]));
  });
});

test('mail written while the app was in the background is there on return', async () => {
  phone.setForeground(false);
  await staff.writeTo(student);
  phone.setForeground(true);
  expect(await see('1 unread message')).toBeVisible();
});

test('a tap on a mail push opens the thread', async () => {
  await allowPushes(phone);
  await staff.writeTo(student, { bodies: ['See you on Monday.'] });
  (await nextPush(phone, 'New campus mail')).tap();
  expect(await see('See you on Monday.')).toBeVisible();
});

test('older threads load as the list is scrolled', async () => {
  phone.setForeground(false);
  for (let number = 1; number <= 22; number++)
    await staff.writeTo(student, { subject: `Thread ${number}` });
  await tap(MAIL_TAB);
  await see('Thread 22');
  const list = () => screen.root.findAll(node => node.props.onEndReached)[0].props;
  expect(list().data).toHaveLength(20);

  await list().onEndReached();

  await waitFor(() => expect(list().data).toHaveLength(22));
});
