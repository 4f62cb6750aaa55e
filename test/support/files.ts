/** Enough of each type to be recognised by its content. */
export function pdfOf(text = 'booklet', sizeBytes = 200) {
  return Buffer.from(`%PDF-1.4\n% ${text}\n`.padEnd(sizeBytes));
}

export const JPEG = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64'
);

export const HEART = {
  title: 'The heart',
  language: 'en',
  sections: [
    {
      heading: 'Chambers',
      paragraphs: [
        'The heart has four chambers. Two atria receive blood and two ventricles pump it out.',
      ],
    },
    {
      heading: 'Rhythm',
      paragraphs: [
        'The sinoatrial node is the natural pacemaker of the heart. Café visits can speed it up.',
      ],
    },
  ],
};
