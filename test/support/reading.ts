import { toEpub, toHtml } from '../../dev/sample/booklet-files';

import { fireEvent, screen, tap, tapThrough } from './app';
import { HEART, pdfOf } from './files';

export const ALL_FORMATS = {
  pdf: pdfOf('first edition'),
  epub: toEpub(HEART),
  html: toHtml(HEART),
};

export const REAL_PDF = Buffer.from(JSON.parse(process.env.TEST_CAMPUS).heartPdf, 'base64');

export const chip = (format, state) => new RegExp(`^${format} of The heart, .*, ${state}$`);

export const openCourse = () => tapThrough('Courses', 'Anatomy');

export async function download(format) {
  await tap(chip(format, 'Not downloaded'));
  await screen.findByLabelText(chip(format, 'Downloaded'));
}

export async function read(format, state = 'Downloaded') {
  await tap(chip(format, state));
  return screen.findByTestId('booklet');
}

export async function turnTo(page) {
  await screen.findByText(/^Page \d+ of/);
  fireEvent(screen.getByTestId('booklet'), 'scrollTo', { format: 'pdf', page });
  await screen.findByText(`Page ${page} of 100`);
}
