import { launchChromium } from '../../dev/chromium';
import { startMetro } from '../../dev/metro';
import { requireFreePort } from '../../dev/network';
import { fillSampleCampusOnce } from '../../dev/sample/campus';

import { startCampus } from './campus';

/** What `npm run dev` starts for a browser, on ports and a database of its own. */
export async function startPreview() {
  const browser = await launchChromium();
  const port = await requireFreePort(0);
  const campus = await startCampus({ previewPort: port });
  const [metro] = await Promise.all([
    startMetro('preview', {
      port,
      serverUrl: campus.url,
      institutionUrl: campus.institution.url,
      quiet: true,
    }),
    fillSampleCampusOnce(campus.staff),
  ]);

  return {
    campus,
    async open(options = {}) {
      const page = await (await browser.newContext(options)).newPage();
      await page.goto(`http://127.0.0.1:${port}`, { timeout: 240_000 });
      return page;
    },
    async stop() {
      metro.kill();
      await browser.close();
      await campus.stop();
    },
  };
}

export async function signInThroughPopup(page, buttonLabel, account) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: buttonLabel }).click(),
  ]);
  await popup.getByRole('button', { name: account }).click({ noWaitAfter: true });
}
