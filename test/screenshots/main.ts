import { join } from 'node:path';

import { startPreview } from '../support/preview';

import { emptyTour, failingTour, fullTour } from './tours';
import { createVisitor } from './visitor';

const LIGHT = { language: 'en', colorScheme: 'light', width: 430, height: 900 };
const DARK = { language: 'de', colorScheme: 'dark', width: 320, height: 640 };
const FOR_THE_README = ['home', 'course', 'assistant', 'thread'];

async function withPreview(work) {
  const preview = await startPreview();
  await work(preview).finally(preview.stop);
}

// With a folder, every screen and state in both looks; without one, the README's pictures.
const [folder] = process.argv.slice(2);

if (folder) {
  await Promise.all(
    [LIGHT, DARK].map(look =>
      withPreview(async preview => {
        for (const tour of [fullTour, emptyTour, failingTour]) {
          const target = join(folder, `${look.colorScheme}-${tour.name}`);
          await tour(
            await createVisitor(preview, { ...look, numbered: true }, target),
            preview.campus
          );
        }
      })
    )
  );
} else {
  await withPreview(async preview =>
    fullTour(await createVisitor(preview, { ...LIGHT, only: FOR_THE_README }, 'docs/pictures'))
  );
}
