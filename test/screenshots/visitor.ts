import { join } from 'node:path';

import { createTranslator } from '../../src/locales';
import { signInThroughPopup } from '../support/preview';

/** Uses the preview by the app's own words, in either language, and takes pictures of it. */
export async function createVisitor(preview, look, folder) {
  const { language, colorScheme, width, height } = look;
  const page = await preview.open({ locale: language, colorScheme, viewport: { width, height } });
  page.setDefaultTimeout(20_000);
  page.on('pageerror', error => console.error(error));
  const { t } = createTranslator(language);
  const tap = (name, role = 'button') => page.getByRole(role, { name }).first().click();
  let taken = 0;

  return {
    t,
    page,
    tap,
    tab: name => tap(t(`tabs.${name}`), 'tab'),
    back: () => page.goBack(),
    type: (label, text) => page.getByLabel(label, { exact: true }).last().fill(text),
    signIn: (account, button = t('signIn.button')) => signInThroughPopup(page, button, account),
    /** Cuts off the server alone: the page still needs Metro. */
    async goOffline() {
      await page.route(`${preview.campus.url}/**`, route => route.abort());
    },
    async scroll() {
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, height * 0.8);
    },
    async photograph(name) {
      await page.waitForTimeout(700);
      const fileName = look.numbered ? `${String(++taken).padStart(2, '0')}-${name}` : name;
      if (look.numbered || look.only.includes(name))
        await page.screenshot({ path: join(folder, `${fileName}.png`) });
    },
  };
}
