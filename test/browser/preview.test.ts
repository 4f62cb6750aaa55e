import { expect, onTestFinished, test } from 'vitest';

import { signInThroughPopup, startPreview } from '../support/preview';

test('a newcomer with no phone signs in and opens a sample booklet in the preview', async () => {
  const preview = await startPreview();
  onTestFinished(preview.stop);
  const page = await preview.open({ locale: 'en-GB' });

  await signInThroughPopup(page, 'Sign in with your institution', 'Mara Lindqvist');
  await page.getByRole('button', { name: 'Open your courses' }).click();
  await page.getByRole('button', { name: /^Anatomy and Physiology/ }).click();
  await page.getByRole('button', { name: /^HTML of The heart.*Not downloaded$/ }).click();
  await page.getByRole('button', { name: /^HTML of The heart.*Downloaded$/ }).click();

  expect(await page.frameLocator('iframe').getByRole('heading', { level: 1 }).textContent()).toBe(
    'The heart and circulation'
  );
}, 280_000);
