import { buffer } from 'node:stream/consumers';

import PdfDocument from 'pdfkit';

import type { Manuscript } from './booklet-files';

export function toPdf({ title, language, sections }: Manuscript): Promise<Buffer> {
  const pdf = new PdfDocument({ size: 'A5', margin: 44, lang: language, info: { Title: title } });
  pdf.font('Helvetica-Bold').fontSize(22).text(title).moveDown();
  sections.forEach(({ heading, paragraphs }, index) => {
    if (index > 0) pdf.addPage();
    pdf.outline.addItem(heading);
    pdf.font('Helvetica-Bold').fontSize(16).text(heading).moveDown(0.5);
    pdf.font('Times-Roman').fontSize(13);
    for (const text of paragraphs) pdf.text(text, { lineGap: 3 }).moveDown();
  });
  pdf.end();
  return buffer(pdf);
}
