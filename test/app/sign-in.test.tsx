import {
  goBack,
  newPhone,
  screen,
  see,
  seeNo,
  signedIn,
  staff,
  tap,
  tapThrough,
  untilFetchedAhead,
  waitFor,
} from '../support/app';
import { chip, download, openCourse, read } from '../support/reading';

let student;

beforeEach(async () => {
  student = await staff.addStudent();
});

async function withDownload() {
  const course = await staff.addCourse(student);
  await staff.publish(course);
  const phone = await signedIn(student);
  await openCourse();
  await download('PDF');
  await goBack();
  return { phone, course };
}

test('acceptance 1: the first sign-in leads to Home, and Courses shows its empty state', async () => {
  await signedIn(student);
  expect(await see('Latest grades')).toBeVisible();
  await tap('Courses');
  await seeNo('Latest grades');
  expect(await see('No courses yet – enrolments appear here once confirmed.')).toBeVisible();
});

test('acceptance 2: a new enrolment appears at 0%', async () => {
  await signedIn(student);
  await staff.publish(await staff.addCourse(student));
  await tap('Courses');
  expect(await screen.findByRole('button', { name: /Anatomy/ })).toHaveTextContent(/0%$/);
});

test.each([
  ['an account that is not a student', 'visitor', /not registered as a student/],
  ["the institution's refusal", '', /The sign-in was cancelled/],
])('%s is explained, and Retry can succeed', async (_name, account, reason) => {
  const phone = Object.assign(await newPhone(), { account });
  phone.launch();
  await tap('Sign in with your institution');
  await see(reason);

  phone.account = student.authId;
  await tap('Retry');
  expect(await see('Mara Lind')).toBeVisible();
});

test('Home and booklets open from the phone while the server never answers', async () => {
  const { phone } = await withDownload();
  phone.connection.fail(/./, 'silence');
  phone.launch();
  await see('1 booklet downloaded');
  await openCourse();
  expect(await read('PDF')).toBeVisible();
});

test('pulling to refresh during an outage keeps the list', async () => {
  await staff.addCourse(student);
  const phone = await signedIn(student);
  await untilFetchedAhead(phone);
  phone.connection.fail(/./, 'unreachable');

  screen.UNSAFE_getAllByProps({ refreshing: false })[0].props.onRefresh();

  await see(/^Offline – last updated .*\d\d:\d\d$/);
  expect(screen.getByText('Anatomy')).toBeVisible();
});

test('a course that was never opened online has its modules offline', async () => {
  await staff.addCourse(student);
  const phone = await signedIn(student);
  await untilFetchedAhead(phone);
  phone.setNetwork('none');
  phone.launch();
  await openCourse();
  expect(await see('Circulation')).toBeVisible();
});

test('an id with slashes, spaces and umlauts finds its course', async () => {
  await staff.addCourse(student, { id: `WS 26/27 Prüfung? ${student.id}` });
  await signedIn(student);
  await openCourse();
  expect(await see('Circulation')).toBeVisible();
});

test('kept downloads are hidden from the next student and return with their owner', async () => {
  const { phone, course } = await withDownload();
  const other = await staff.addStudent({ displayName: 'Jonas Okafor' });
  await staff.enrol(other, course);
  await tapThrough('More', 'Sign out', 'Sign out and keep downloads');

  await phone.signIn(other);
  expect(await see('0 booklets downloaded')).toBeVisible();
  await tapThrough('More', 'Sign out', 'Sign out now');

  await phone.signIn(student);
  await openCourse();
  expect(await screen.findByLabelText(chip('PDF', 'Downloaded'))).toBeVisible();
});

test('signing out and deleting downloads leaves nothing of the student on the phone', async () => {
  const { phone } = await withDownload();
  await tapThrough('More', 'Sign out', 'Sign out and delete downloads');
  await see('Welcome');
  expect(phone.device.files.all()).toEqual([]);
  expect(await phone.device.storage.getAllKeys()).toEqual(['fernleaf/1/device-id']);
});

test('a sign-out made offline reaches the server at the next connection', async () => {
  const phone = await signedIn(student);
  phone.setNetwork('none');
  await tapThrough('More', 'Sign out', 'Sign out now');
  await see('Welcome');

  phone.launch();
  phone.setNetwork('wifi');
  await waitFor(() =>
    expect(phone.connection.replies).toContainEqual({
      line: 'POST /auth/logout',
      status: 204,
      bytes: 0,
    })
  );
});

test('a locked keychain does not sign the student out', async () => {
  const phone = await signedIn(student);
  phone.device.secureStorage.isLocked = true;
  phone.launch();
  await see(/Nothing has been deleted/);

  phone.device.secureStorage.isLocked = false;
  await tap('Retry');
  expect(await see('Mara Lind')).toBeVisible();
});
