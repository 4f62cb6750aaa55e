import { screen, see, signedIn, staff, tap, tapThrough, type } from '../support/app';
import { createClient } from '../support/client';
import { ALL_FORMATS, openCourse } from '../support/reading';

const PACEMAKER = 'What is the natural pacemaker of the heart?';
const ANSWER = /The sinoatrial node is the natural pacemaker/;
let course, phone;

beforeEach(async () => {
  const student = await staff.addStudent();
  course = await staff.addCourse(student);
  await staff.publish(course, { files: { epub: ALL_FORMATS.epub } });
  phone = await signedIn(student);
  await openCourse();
  await tap('Ask assistant');
  await see('30 questions left today');
});

async function ask(question) {
  await type('Your question', question);
  await tap('Send');
}

test('acceptance 12: after 30 questions, another is told that the limit is reached', async () => {
  const { accessToken } = JSON.parse(await phone.device.secureStorage.read('fernleaf.1.sign-in'));
  const elsewhere = createClient(phone.connection.url, accessToken);
  for (let asked = 0; asked < 30; asked++)
    await elsewhere.post(`/courses/${course.id}/assistant`, { text: PACEMAKER });

  await ask(PACEMAKER);

  expect(await see('Daily question limit reached')).toBeVisible();
});

test('a source downloads its booklet and opens it at the place', async () => {
  await ask(PACEMAKER);
  await tap('Open the source: Rhythm');
  expect((await screen.findByTestId('booklet')).props.place.href).toBe('EPUB/part1.xhtml');
});

test('a question with no answer can go to the tutor as it is', async () => {
  await ask('Is 100% of Vienna & Graz covered?');
  await tap('Ask your tutor');
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
    'Is 100% of Vienna & Graz covered?'
  );
  expect(screen.getByLabelText('Course: Anatomy')).toBeVisible();
});

test('offline, the history shows and the input is disabled', async () => {
  await ask(PACEMAKER);
  await see(ANSWER);
  phone.setNetwork('none');
  phone.launch();
  await tapThrough('Courses', 'Anatomy', 'Ask assistant');
  await see('Assistant needs a connection');
  expect(screen.getByText(ANSWER)).toBeVisible();
  expect(screen.getByLabelText('Your question')).toBeDisabled();
});

test('a question that timed out can be retried, and counts once', async () => {
  phone.timing.assistantTimeout = 300;
  phone.connection.fail(/POST .*assistant/, 'late-reply', 1);
  await ask(PACEMAKER);
  await see('The assistant took too long to answer.');

  phone.timing.assistantTimeout = 30_000;
  await tap('Retry');
  await see(ANSWER);
  expect(screen.getByText('29 questions left today')).toBeVisible();
});
