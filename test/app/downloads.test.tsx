import { MB } from '@fernleaf/contract';
import { router } from 'expo-router';

import * as downloadHooks from '@/hooks/useDownloads';
import { routes } from '@/lib/routes';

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
  waitFor,
} from '../support/app';
import { pdfOf } from '../support/files';
import { ALL_FORMATS, chip, download, openCourse, read } from '../support/reading';

const FILES = /GET \/files/;
let student, course, booklet, phone;

beforeEach(async () => {
  student = await staff.addStudent();
  course = await staff.addCourse(student);
  booklet = await staff.publish(course, { files: ALL_FORMATS, fileName: 'Prüfung Größe 1' });
  phone = await signedIn(student);
});

const publishSecondEdition = () =>
  staff.publish(course, {
    id: booklet.id,
    files: { pdf: pdfOf('second edition') },
    fileName: 'Prüfung Größe 1',
  });

async function reopenCourse() {
  await goBack();
  await tap('Anatomy');
}

describe('one booklet', () => {
  beforeEach(openCourse);

  test('acceptance 3: a downloaded PDF opens in airplane mode', async () => {
    await download('PDF');
    phone.setNetwork('none');
    expect(await read('PDF')).toHaveTextContent(/first edition/);
  });

  test('acceptance 4: a file with the wrong hash shows as failed, with Retry', async () => {
    phone.connection.fail(FILES, 'corruption', 1);
    await tap(chip('PDF', 'Not downloaded'));
    await see('Download failed');
    expect(phone.device.files.all()).toEqual([]);

    await tap('Retry');
    expect(await see('Downloaded')).toBeVisible();
  });

  test('each downloaded format opens after a start with no signal', async () => {
    for (const format of ['PDF', 'EPUB', 'HTML']) await download(format);
    phone.setNetwork('none');
    phone.launch();
    await openCourse();
    for (const format of ['PDF', 'EPUB', 'HTML']) {
      expect((await read(format)).props.place.format).toBe(format.toLowerCase());
      await goBack();
    }
  });

  test('a booklet opens after the documents folder has moved', async () => {
    await download('PDF');
    phone.kill();
    phone.device.files.moveDocumentsFolder();
    phone.launch();
    await openCourse();
    expect(await read('PDF')).toHaveTextContent(/first edition/);
  });

  test('a download cut off at 60% fails, and is tried again by itself on reconnect', async () => {
    phone.connection.fail(FILES, 'cut-at-60%');
    await tap(chip('PDF', 'Not downloaded'));
    await see('Retry');

    phone.setNetwork('none');
    phone.setNetwork('mobile');
    expect(await see('Downloaded')).toBeVisible();
  });

  test('a part of a file never opens', async () => {
    phone.connection.fail(FILES, 'stall-at-60%');
    await tap(chip('PDF', 'Not downloaded'));
    await see('Downloading 60%');
    router.navigate(routes.reader(booklet.id, 'pdf'));
    expect(await see(/opens as soon as it is on this phone/)).toBeVisible();
  });

  test('a chip starts at once on mobile data', async () => {
    phone.setNetwork('mobile');
    await tap(chip('PDF', 'Not downloaded'));
    expect(await see('Downloaded')).toBeVisible();
  });

  test('a download that the app was killed in finishes after the next start', async () => {
    phone.connection.fail(FILES, 'stall-at-60%', 1);
    await tap(chip('PDF', 'Not downloaded'));
    await see('Downloading 60%');
    phone.launch();
    expect(await see('1 booklet downloaded')).toBeVisible();
  });

  test('progress redraws only its own row and writes nothing to storage', async () => {
    const ticking = new Promise(resolve => {
      phone.device.files.download = ({ onProgress }) => new Promise(() => resolve(onProgress));
    });
    await tap(chip('PDF', 'Not downloaded'));
    const onProgress = await ticking;
    await see('Downloading 0%');
    const drawn = jest.spyOn(downloadHooks, 'useDownload');
    const stored = jest.spyOn(phone.device.storage.values, 'set');

    for (const percent of [10, 20, 30]) {
      onProgress((ALL_FORMATS.pdf.length * percent) / 100);
      await see(`Downloading ${percent}%`);
    }

    expect(new Set(drawn.mock.calls.map(([file]) => file.format))).toEqual(new Set(['pdf']));
    expect(stored.mock.calls.filter(([key]) => !key.includes('/cache/'))).toEqual([]);
  });

  test('cancelling leaves no part behind', async () => {
    phone.connection.fail(FILES, 'stall-at-60%');
    await tap(chip('PDF', 'Not downloaded'));
    await see('Downloading 60%');
    await tap('Cancel the PDF download of The heart');
    await see('Not downloaded');
    expect(phone.device.files.all()).toEqual([]);
  });

  test('a download needs its size plus 20 MB of free space', async () => {
    phone.device.files.diskBytes = 20 * MB + ALL_FORMATS.pdf.length - 1;
    await tap(chip('PDF', 'Not downloaded'));
    expect(await see(/not enough free space/)).toBeVisible();
  });

  test('keeps the old copy until the update has been checked', async () => {
    await download('PDF');
    await publishSecondEdition();
    await reopenCourse();
    await see('Update available');

    phone.connection.fail(FILES, 'corruption', 1);
    await tap('Update');
    expect(await read('PDF', 'Download failed')).toHaveTextContent(/first edition/);

    await goBack();
    await tap('Retry');
    expect(await read('PDF')).toHaveTextContent(/second edition/);
  });

  test('a long press buzzes, asks, and deletes the copy', async () => {
    await download('PDF');
    fireEvent(screen.getByLabelText(chip('PDF', 'Downloaded')), 'longPress');
    await tap('Delete');
    await see('Not downloaded');
    expect([phone.buzzes, phone.device.files.all()]).toEqual([1, []]);
  });

  test('a paused enrolment hides even downloaded booklets, and says why', async () => {
    await download('PDF');
    await staff.enrol(student, course, 'paused');
    await reopenCourse();
    await see('This enrolment is paused');
    expect(screen.queryByText('The heart')).toBeNull();
  });
});

describe('a whole course', () => {
  const extensions = () =>
    phone.device.files
      .all()
      .map(path => path.split('.').pop())
      .sort();
  const untilDownloaded = count =>
    waitFor(() => expect(screen.getAllByText('Downloaded').length).toBe(count));

  test('comes along in the preferred format where there is one, with its size shown first', async () => {
    await staff.publish(course, { title: 'The lungs', files: { pdf: pdfOf('lungs', 2 * MB) } });
    await tapThrough('More', 'Downloads', 'HTML');
    await goBack();
    await openCourse();
    await tap('Download course · 2.0 MB');
    await untilDownloaded(2);
    expect(extensions()).toEqual(['html', 'pdf']);
  });

  test('waits for Wi-Fi', async () => {
    phone.setNetwork('mobile');
    await openCourse();
    await tap(/^Download course/);
    await see('Waiting for Wi-Fi');
    expect(extensions()).toEqual([]);

    phone.setNetwork('wifi');
    await untilDownloaded(1);
  });

  test('uses mobile data once the student allows it', async () => {
    phone.setNetwork('mobile');
    await openCourse();
    await tapThrough(/^Download course/, 'Allow mobile data');
    expect(await see('Downloaded')).toBeVisible();
  });

  test('stops at a full disk with a message, and keeps what is done', async () => {
    await staff.publish(course, { title: 'The lungs', files: { pdf: pdfOf('lungs', 2 * MB) } });
    phone.device.files.diskBytes = 21 * MB;
    await openCourse();
    await tap('Download course · 2.0 MB');
    await see(/stopped because this phone is full/);
    await untilDownloaded(1);
    expect(extensions()).toEqual(['epub']);
  });

  test('is brought up to date by Update all', async () => {
    await openCourse();
    await download('PDF');
    await publishSecondEdition();
    await reopenCourse();
    await tap('Update all · 1 KB');
    expect(await read('PDF')).toHaveTextContent(/second edition/);
  });

  test('has its space freed from the Downloads screen, offline too', async () => {
    await openCourse();
    await download('PDF');
    phone.setNetwork('none');
    await goBack();
    await tapThrough('More', 'Downloads');
    await see('1 file · 1 KB');
    await tapThrough('Delete the downloads of Anatomy', 'Delete');
    await seeNo('1 file · 1 KB');
    expect(extensions()).toEqual([]);
  });
});
