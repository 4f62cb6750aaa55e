import { beforeEach, expect, test } from 'vitest';

import { toHtml } from '../../../../dev/sample/booklet-files';
import { toPdf } from '../../../../dev/sample/booklet-pdf';
import { HEART, pdfOf, PNG } from '../../../../test/support/files';
import { jobsDone, sharedCampus } from '../../../../test/support/shared-campus';
import { signedUrlOf } from '../../files/signed-urls';

const campus = sharedCampus();
let student, course, booklet;

beforeEach(async () => {
  student = await campus.newStudent();
  course = await campus.staff.addCourse(student);
  booklet = await campus.staff.publish(course, { files: { pdf: pdfOf('first') } });
});

const download = async () => (await student.get(`/booklets/${booklet.id}/files/pdf`)).body;
const republish = files => campus.staff.publish(course, { id: booklet.id, files });

test('a signed URL serves the file with no token', async () => {
  const response = await fetch((await download()).url);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(pdfOf('first'));
});

test('a signed URL serves byte ranges', async () => {
  const response = await fetch((await download()).url, { headers: { range: 'bytes=1-3' } });
  expect([response.status, response.headers.get('content-range'), await response.text()]).toEqual([
    206,
    'bytes 1-3/200',
    'PDF',
  ]);
});

test('a range past the end is refused', async () => {
  const response = await fetch((await download()).url, { headers: { range: 'bytes=200-' } });
  expect(response.status).toBe(416);
});

test("one file's signature does not open another", async () => {
  const other = await campus.staff.upload('other.png', PNG);
  const url = (await download()).url.replace(booklet.formats.pdf.objectKey, other.objectKey);
  expect((await fetch(url)).status).toBe(403);
});

test('a signed URL expires', async () => {
  const url = signedUrlOf(campus.settings, booklet.formats.pdf.objectKey, Date.now() - 301_000);
  expect((await fetch(url)).status).toBe(403);
});

test('the version rises when the content changes', async () => {
  await republish({ pdf: pdfOf('second') });
  expect((await download()).version).toBe(2);
});

test('the same content uploaded again keeps its version', async () => {
  await republish({ pdf: pdfOf('first') });
  expect((await download()).version).toBe(1);
});

test('deleting a booklet does not reset its version', async () => {
  await campus.staff.delete(`/booklets/${booklet.id}`);
  await republish({ pdf: pdfOf('second') });
  expect((await download()).version).toBe(2);
});

test('deleting a module takes its booklets away', async () => {
  await campus.staff.delete(`/modules/${course.moduleId}`);
  expect((await download()).code).toBe('not-found');
});

test('a file of another type is refused as a format', async () => {
  await expect(republish({ epub: pdfOf() })).rejects.toThrow('400 formats.epub');
});

test('published text comes with its section and place', async () => {
  await republish({ pdf: await toPdf(HEART) });
  await jobsDone(campus);
  expect(await student.items(`/booklets/${booklet.id}/text/pdf`)).toContainEqual(
    expect.objectContaining({
      section: 'Rhythm',
      page: 2,
      text: expect.stringContaining('sinoatrial'),
    })
  );
});

test('a new version replaces the old text', async () => {
  await republish({ html: toHtml(HEART) });
  await jobsDone(campus);
  await republish({ html: '<h1>Lungs</h1><p>We breathe.</p>' });
  await jobsDone(campus);
  expect(await student.items(`/booklets/${booklet.id}/text/html`)).toMatchObject([
    { section: 'Lungs' },
  ]);
});

test('the back office sees that a file could not be read', async () => {
  await jobsDone(campus);
  expect((await campus.staff.get(`/booklets/${booklet.id}`)).textStatus).toEqual({
    pdf: 'unreadable',
  });
});
