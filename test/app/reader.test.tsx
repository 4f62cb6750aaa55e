import {
  fireEvent,
  goBack,
  screen,
  see,
  seeNo,
  signedIn,
  staff,
  tap,
  tapThrough,
  type,
  waitFor,
} from '../support/app';
import { pdfOf } from '../support/files';
import {
  ALL_FORMATS,
  chip,
  download,
  openCourse,
  read,
  REAL_PDF,
  turnTo,
} from '../support/reading';

let student, course, booklet, phone;

async function withDownloaded(format, files = ALL_FORMATS) {
  student = await staff.addStudent();
  course = await staff.addCourse(student);
  booklet = await staff.publish(course, { files });
  phone = await signedIn(student);
  await openCourse();
  await download(format);
}

const shownPlace = () => screen.getByTestId('booklet').props.place;
const untilSent = (device, pattern) =>
  waitFor(() =>
    expect(device.connection.replies.some(({ line }) => pattern.test(line))).toBe(true)
  );

async function writeNote(text, control = 'Add a note') {
  await tap(control);
  await type('Your note', text);
  await tap('Save');
  await seeNo('Your note');
}

describe('in an open PDF', () => {
  beforeEach(async () => {
    await withDownloaded('PDF');
    await read('PDF');
  });

  test('Continue reading returns to page 40 after the app was killed', async () => {
    phone.setNetwork('none');
    await turnTo(40);
    phone.launch();
    await tap('Continue reading');
    expect(await see('Page 40 of 100')).toBeVisible();
  });

  test('the contents lead to their page', async () => {
    await tapThrough('Contents', 'Valves');
    expect(await see('Page 7 of 100')).toBeVisible();
  });

  test.each([
    ['12', 'Page 12 of 100'],
    ['101', 'Enter a page from 1 to 100.'],
  ])('going to page %s shows "%s"', async (page, outcome) => {
    await tap('Contents');
    await type('Go to page', page);
    await tap('Go');
    expect(await see(outcome)).toBeVisible();
  });

  test('links to websites open outside, and no others do', () => {
    for (const url of ['file:///etc/hosts', 'javascript:alert(1)', 'https://example.org/']) {
      fireEvent(screen.getByTestId('booklet'), 'link', url);
    }
    expect(phone.outside).toEqual(['https://example.org/']);
  });

  test('a screen reader is offered the HTML copy', async () => {
    phone.hasScreenReader = true;
    await goBack();
    await read('PDF');
    await tap('Open as HTML');
    await waitFor(() => expect(shownPlace().format).toBe('html'));
  });

  test('a newer position from another device is offered, not jumped to', async () => {
    await turnTo(40);
    await untilSent(phone, /PUT \/positions/);
    await signedIn(student);
    await openCourse();
    await download('PDF');
    await read('PDF');
    await see('You read on with another device: Page 40');
    expect(shownPlace().page).toBe(1);

    await tap('Go there');
    expect(await see('Page 40 of 100')).toBeVisible();
  });

  test('a bookmark made offline outlasts a restart and leads back to its page', async () => {
    phone.setNetwork('none');
    await turnTo(12);
    await tap('Add a bookmark');
    await turnTo(30);
    phone.launch();
    await openCourse();
    await tapThrough('Notes', 'Page 12');
    expect(await see('Page 12 of 100')).toBeVisible();
  });

  test('notes are shared as text', async () => {
    await writeNote('Ask about valves');
    await goBack();
    await tapThrough('Notes', 'Share as text');
    expect(phone.outside).toEqual(['Anatomy\n\nThe heart, Page 1\nAsk about valves']);
  });

  test('a half-written note keeps its page, wherever it is finished', async () => {
    await turnTo(12);
    await tap('Add a note');
    await type('Your note', 'Ask about');
    await tap('Close');
    await turnTo(80);
    await tapThrough('Add a note', 'Save');
    await see('Note saved');
    await goBack();
    await tap('Notes');
    expect(await see('Page 12')).toBeVisible();
  });

  test('a note past its limit is kept for shortening', async () => {
    await tap('Add a note');
    await type('Your note', 'a'.repeat(5_001));
    await tap('Save');
    await see('This is longer than 5000 characters.');
    expect(screen.getByText('5001 of 5000 characters')).toBeVisible();
  });

  test('after an update, a note says that it was made in an earlier version', async () => {
    await writeNote('Ask about valves');
    await staff.publish(course, { id: booklet.id, files: { pdf: pdfOf('second edition') } });
    await goBack();
    await tap('Notes');
    expect(await see('Made in an earlier version')).toBeVisible();
  });

  test('a note edited on two devices is kept as two notes', async () => {
    await writeNote('Original');
    await untilSent(phone, /PUT \/notes/);
    phone.setNetwork('none');
    await goBack();
    await tap('Notes');
    await writeNote('From the phone', 'Edit the note');

    const tablet = await signedIn(student);
    await openCourse();
    await tap('Notes');
    await writeNote('From the tablet', 'Edit the note');
    await untilSent(tablet, /PUT \/notes/);

    phone.setNetwork('wifi');
    phone.launch();
    await openCourse();
    await tap('Notes');
    await waitFor(() => expect(screen.getAllByText(/^From the (phone|tablet)$/).length).toBe(2));
  });

  test('signing out warns of a note that has not been synced', async () => {
    phone.setNetwork('none');
    await writeNote('Ask about valves');
    phone.launch();
    await tapThrough('More', 'Sign out');
    expect(await see(/1 bookmark or note has not been synced/)).toBeVisible();
  });
});

test.each([
  ['locked', /protected by a password/],
  ['endless', /seems to be damaged/],
])('a file that is %s gets a message, not a spinner', async (kind, message) => {
  await withDownloaded('PDF', { pdf: pdfOf(kind) });
  phone.timing.bookletOpenTimeout = 500;
  await tap(chip('PDF', 'Downloaded'));
  expect(await see(message)).toBeVisible();
});

test('text size and the dark page are remembered', async () => {
  await withDownloaded('EPUB');
  const before = (await read('EPUB')).props.pageStyle;
  await tapThrough('Text and page', 'Smaller text', 'Dark page', 'Close');
  phone.launch();
  await tap('Continue reading');
  const { pageStyle } = (await screen.findByTestId('booklet')).props;
  expect(pageStyle.textScale).toBeLessThan(before.textScale);
  expect(pageStyle.pageColor).not.toBe(before.pageColor);
});

describe('search', () => {
  async function searchFromHome(query) {
    phone.launch();
    await tap('Search your booklets');
    await type('Search your booklets', query);
  }

  async function withIndexed(format) {
    await withDownloaded(format, { ...ALL_FORMATS, pdf: REAL_PDF });
    await searchFromHome('pacemaker');
    await see('pacemaker');
  }

  test.each([
    ['PDF', { page: 2 }],
    ['EPUB', { href: 'EPUB/part1.xhtml' }],
    ['HTML', { anchor: expect.stringMatching(/./) }],
  ])(
    'finds a word offline, whatever its case and accents, and opens the %s there',
    async (format, place) => {
      await withIndexed(format);
      phone.setNetwork('none');
      await searchFromHome('"CAFE* 🫀');
      await tap('Café');
      expect((await screen.findByTestId('booklet')).props.place).toMatchObject(place);
    }
  );

  test('in the reader leads to the place in its own booklet', async () => {
    await withDownloaded('PDF', { pdf: REAL_PDF });
    await read('PDF');
    await tap('Search this booklet');
    await type('Search this booklet', 'pacem');
    await tap('pacemaker');
    expect(await see('Page 2 of 100')).toBeVisible();
  });

  test('finds the titles of courses', async () => {
    await withDownloaded('HTML');
    await searchFromHome('anatom');
    await tap('Anatomy');
    expect(await see('Circulation')).toBeVisible();
  });

  test.each([
    ['deleted', () => staff.delete(`/booklets/${booklet.id}`)],
    ['hidden', () => staff.enrol(student, course, 'paused')],
  ])('never shows a booklet that has been %s', async (_name, withdraw) => {
    await withIndexed('HTML');
    await withdraw();
    await searchFromHome('pacemaker');
    expect(await see('Nothing found')).toBeVisible();
  });
});
