import { StyleSheet } from 'react-native';

import {
  goBack,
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
import { openCourse, read, REAL_PDF } from '../support/reading';

let student, course, phone;

beforeEach(async () => {
  student = await staff.addStudent();
  course = await staff.addCourse(student);
  await staff.publish(course, { files: { pdf: REAL_PDF } });
  phone = await signedIn(student);
  await untilFetchedAhead(phone);
  await openCourse();
  await tap(/^Download course/);
  await see('Downloaded');
  await goBack();
  await searchFor('pacemaker');
  await see('pacemaker');
  await goBack();
});

async function searchFor(word) {
  await tapThrough('Home', 'Search your booklets');
  await type('Search your booklets', word);
}

async function writeToTutorOffline() {
  await tapThrough('Mail', 'New', 'To: Study support', 'Tutor', 'Course: No course', 'Anatomy');
  await type('Subject', 'The pacemaker');
  await type('Message', 'Is it in the exam?');
  await tap('Send');
  await see('Queued');
  await goBack();
}

test('a day on the train: what was done with no signal is all there afterwards', async () => {
  phone.setNetwork('none');
  phone.launch();
  await searchFor('pacemaker');
  await tapThrough('pacemaker', 'Add a note');
  await type('Your note', 'Learn this');
  await tap('Save');
  await see('Note saved');
  phone.launch();
  await writeToTutorOffline();
  await staff.assess(student, course, { grade: 1.7 });

  phone.setNetwork('mobile');
  await tap('Grades');
  await see('Average 1.7');
  await waitFor(async () =>
    expect(await staff.mailFrom(student)).toMatchObject([{ subject: 'The pacemaker' }])
  );
  await tapThrough('More', 'Sign out');
  await seeNo(/not been/);

  await signedIn(student);
  await tapThrough('Courses', 'Anatomy', 'Notes');
  expect(await see('Learn this')).toBeVisible();
});

test('a session expires and the phone changes hands: her things wait for her alone', async () => {
  phone.setNetwork('none');
  await writeToTutorOffline();
  await staff.endSignIns(student);
  phone.setNetwork('wifi');
  await see(/Your session has ended/);

  const other = await staff.addStudent({ displayName: 'Jonas Okafor' });
  await staff.enrol(other, course);
  await phone.signIn(other);
  await searchFor('pacemaker');
  await see('Nothing found');
  await goBack();
  await tapThrough('Mail', 'Sent');
  await see('Nothing sent yet');
  await tapThrough('More', 'Sign out', 'Sign out now');

  await phone.signIn(student);
  await see('1 booklet downloaded');
  await waitFor(async () =>
    expect(await staff.mailFrom(student)).toMatchObject([{ subject: 'The pacemaker' }])
  );
  expect(await staff.mailFrom(other)).toEqual([]);
});

test('on every screen, each control has a role, a name and a 48-point target', async () => {
  function expectSoundControls() {
    for (const control of screen.root.findAll(
      ({ type, props }) => type === 'View' && props.onClick && props.focusable
    )) {
      const {
        role,
        accessibilityRole,
        accessibilityLabel,
        accessibilityElementsHidden,
        href,
        style,
      } = control.props;
      // The tab bar's buttons get their size from the bar, which no test can lay out.
      if (
        accessibilityElementsHidden ||
        control.props['aria-hidden'] ||
        href ||
        'accessibilityLargeContentTitle' in control.props
      )
        continue;
      expect(role ?? accessibilityRole).toBeDefined();
      expect(StyleSheet.flatten(style)).toMatchObject({ minHeight: 48, minWidth: 48 });
      if (!accessibilityLabel) expect(control).toHaveTextContent(/\w/);
    }
  }

  await staff.assess(student, course, { grade: 2 });
  await staff.writeTo(student);
  const ways = [
    ['Home', 'Web campus'],
    ['Grades', 'Target grade for Anatomy'],
    [/^Mail/, 'New'],
    [/^Mail/, 'Welcome'],
    ...['News', 'FAQ', 'Downloads', 'Notification settings'].map(row => ['More', row]),
  ];
  for (const way of ways) {
    await tapThrough(...way);
    await waitFor(expectSoundControls);
    await goBack();
  }
  await tapThrough('Courses', 'Anatomy', 'Ask assistant');
  await waitFor(expectSoundControls);
  await goBack();
  await read('PDF');
  await tap('Contents');
  expectSoundControls();
  expect(expect.getState().assertionCalls).toBeGreaterThan(200);
});
