import { AccessibilityInfo } from 'react-native';

import {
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

let student, course;

beforeEach(async () => {
  student = await staff.addStudent();
  course = await staff.addCourse(student);
});

const assess = fields => staff.assess(student, course, fields);

async function openGrades(settings?) {
  const phone = await signedIn(student, settings);
  await untilFetchedAhead(phone);
  await tap(/^(Grades|Noten)$/);
  return phone;
}

test('with nothing assessed, Grades says so', async () => {
  await openGrades();
  await seeNo('Latest grades');
  expect(await see('No graded work yet.')).toBeVisible();
});

test('acceptance 5: a grade appears by itself, and the average follows', async () => {
  await assess({ grade: 3 });
  const exam = await assess({ title: 'Exam', status: 'submitted' });
  await openGrades();
  await see('Average 3.0');

  await assess({ ...exam, status: 'graded', grade: 2 });

  expect(await see('2.0')).toBeVisible();
  expect(screen.getByText('Average 2.5')).toBeVisible();
});

test('a live change is announced to screen readers', async () => {
  await openGrades();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await assess({ grade: 2 });
  await see('2.0');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Your grades have been updated.'
  );
});

test('grades are polled while the socket cannot connect', async () => {
  const phone = await openGrades();
  phone.connection.fail(/\/live/, 'unreachable');
  phone.launch();
  await tap('Grades');
  await waitFor(() =>
    expect(phone.connection.requests.filter(line => line === 'GET /live').length).toBeGreaterThan(3)
  );
  await assess({ grade: 2 });
  expect(await see('Average 2.0')).toBeVisible();
});

test('row, average and progress follow a correction and then a withdrawal', async () => {
  const essay = await assess({ grade: 3 });
  await openGrades();
  await see('100%');

  await assess({ ...essay, grade: 2.3 });
  await see('2.3');
  expect(screen.getByText('Average 2.3')).toBeVisible();

  await assess({ ...essay, status: 'submitted' });
  await see('0%');
  expect(screen.queryAllByText(/2\.3|3\.0/)).toEqual([]);
});

test('a result in points shows as such and stays out of the average', async () => {
  await Promise.all([{ grade: 2 }, { grade: 2.3 }, { points: 42, maxPoints: 50 }].map(assess));
  await openGrades();
  expect(await see('Average 2.2')).toBeVisible();
  expect(screen.getByText('42/50')).toBeVisible();
});

test('a grade is marked as new until Grades has been visited', async () => {
  await assess({ grade: 2 });
  await openGrades();
  await see('New');
  await tap('More');
  await see('Sign out');
  await tap('Grades');
  await see('Average 2.0');
  expect(screen.queryByText('New')).toBeNull();
});

test('German has its own dates and the decimal comma', async () => {
  await assess({ grade: 2.3, submittedAt: '2027-03-01T12:00:00Z' });
  await openGrades({ language: 'de' });
  expect(await see('Schnitt 2,3')).toBeVisible();
  expect(screen.getByText(/^Eingereicht am [12]\. März 2027$/)).toBeVisible();
});

test.each([
  ['2,3', 'Your last assessment needs a 1.6.'],
  ['1.5', 'Your final average can still lie between 2.0 and 4.5.'],
])('offline, a target of %s is answered with "%s"', async (target, outlook) => {
  await Promise.all([{ grade: 3 }, { status: 'open' }].map(assess));
  (await openGrades()).setNetwork('none');
  await tap('Target grade for Anatomy');
  await type('The average you want', target);
  expect(await see(outlook)).toBeVisible();
});

describe('a push about a grade', () => {
  let phone, push;

  const openedCards = () =>
    screen.root.findAll(
      ({ type, props }) =>
        type === 'View' && props.accessible && props['aria-selected'] && !props.role
    );
  const untilOpened = () => waitFor(() => expect(openedCards()[0]).toHaveTextContent(/Exam.*1\.7/));

  beforeEach(async () => {
    await assess({ grade: 3 });
    phone = await signedIn(student);
    await allowPushes(phone);
    phone.setForeground(false);
    await assess({ title: 'Exam', grade: 1.7 });
    push = await nextPush(phone, 'New grade');
  });

  test('acceptance 6: it arrives in the background, and a tap opens Grades at that item', async () => {
    phone.setForeground(true);
    push.tap();
    await untilOpened();
  });

  test('tapped while the app is not running opens its target once', async () => {
    phone.kill();
    push.tap();
    phone.launch();
    await untilOpened();

    phone.launch();
    await see('Latest grades');
    expect(openedCards()).toEqual([]);
  });

  test('tapped while signed out opens its target after the sign-in', async () => {
    phone.setForeground(true);
    await tapThrough('More', 'Sign out', 'Sign out now');
    await see('Welcome');
    push.tap();
    await tap('Sign in with your institution');
    await untilOpened();
  });

  test('tapped over another screen opens its target', async () => {
    phone.setForeground(true);
    await tapThrough('More', 'FAQ');
    await see('Still need help?');
    push.tap();
    await untilOpened();
    expect(screen.queryByText('Still need help?')).toBeNull();
  });
});
