import { hash } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { MB } from '@fernleaf/contract';
import { expect, test } from 'vitest';

import { toEpub } from '../../../../dev/sample/booklet-files';
import { HEART, JPEG, pdfOf, PNG } from '../../../../test/support/files';
import { sharedCampus } from '../../../../test/support/shared-campus';

const campus = sharedCampus();

const upload = (name, content) => campus.backOffice.upload('/files', name, content);
const attach = async (name, content) =>
  (await campus.newStudent()).upload('/attachments', name, content);

test('an upload is described by its size, hash and name', async () => {
  const pdf = pdfOf();
  expect((await upload('Prüfung Größe 1.pdf', pdf)).body).toMatchObject({
    sizeBytes: pdf.length,
    sha256: hash('sha256', pdf),
    fileName: 'Prüfung Größe 1.pdf',
  });
});

test.each([
  ['application/pdf', pdfOf()],
  ['application/epub+zip', toEpub(HEART)],
  ['text/html', '<h1>Title</h1><p>Text</p>'],
  ['image/png', PNG],
  ['application/pdf', `\r\n${pdfOf()}`],
])('%s is recognised by content, whatever its name', async (contentType, content) => {
  expect((await upload('file.doc', content)).body.contentType).toBe(contentType);
});

test("the reply lists an HTML booklet's outside images", async () => {
  const { body } = await upload('a.html', '<h1>A</h1><img src="https://example.org/heart.png">');
  expect(body.outsideImages).toEqual(['https://example.org/heart.png']);
});

test.each([
  ['an empty file', '', 'is empty'],
  ['plain text', 'just some words', 'must be a PDF'],
  ['HTML over 20 MB', `<p>${'a'.repeat(20 * MB)}</p>`, '20 MB'],
])('%s is refused with the reason and leaves nothing behind', async (_name, content, reason) => {
  const before = await readdir(campus.settings.FILES_DIR);
  expect((await upload('booklet.pdf', content)).body.message).toContain(reason);
  expect(await readdir(campus.settings.FILES_DIR)).toEqual(before);
});

test('a request with no form names the missing field', async () => {
  expect((await campus.backOffice.post('/files', {})).body.message).toMatch(/^file:/);
});

test('a form that stops short is refused', async () => {
  const form =
    '--part\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4';
  const headers = { 'content-type': 'multipart/form-data; boundary=part' };
  expect((await campus.backOffice.call('POST', '/files', Buffer.from(form), headers)).status).toBe(
    400
  );
});

test('SCAN.JPEG can be attached', async () => {
  expect((await attach('SCAN.JPEG', JPEG)).body.contentType).toBe('image/jpeg');
});

test('an attachment may have exactly 10 MB', async () => {
  expect((await attach('a.pdf', pdfOf('', 10 * MB))).status).toBe(200);
});

test.each([10 * MB + 1, 10 * MB + 2_000, 12 * MB])(
  'an attachment of %i bytes is refused',
  async size => {
    expect(await attach('a.pdf', pdfOf('', size))).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('10 MB') },
    });
  }
);

test('a web page named as a picture cannot be attached', async () => {
  expect((await attach('photo.png', '<h1>Hello</h1>')).status).toBe(415);
});
