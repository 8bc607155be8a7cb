import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { signedInState } from '../support/chromium';
import { openScreen, startDemo } from '../support/demo';

let demo;
test.describe.configure({ timeout: 400_000 });
test.beforeAll(async () => {
  demo = await startDemo();
});
test.afterAll(() => demo.server.stop());

const RAW =
  /\b[0-9a-f]{8}-[0-9a-f]{4}-|\b[a-z]+_[a-z_]+\b|\{\{|undefined|NaN|\[object|Invalid DateTime/;

for (const [width, locale] of [
  [1440, 'en-GB'],
  [360, 'fr-FR'],
] as const) {
  test(`every screen at ${width} in ${locale} is accessible, clean and free of raw values`, async ({
    browser,
  }) => {
    const faults = [];
    for (const [who, paths] of Object.entries(demo.screens)) {
      const storageState = demo.people[who]
        ? await signedInState(demo.server.url, demo.people[who])
        : undefined;
      const context = await browser.newContext({
        baseURL: demo.server.url,
        storageState,
        locale,
        viewport: { width, height: 850 },
        serviceWorkers: 'block',
      });
      const page = await context.newPage();
      await page.clock.setFixedTime(demo.server.clock.now());
      const note = (fault) => faults.push(`${new URL(page.url()).pathname}: ${fault}`);
      page
        .on('pageerror', note)
        .on(
          'console',
          (line) =>
            ['error', 'warning'].includes(line.type()) &&
            !line.text().includes('blocked by Playwright') &&
            note(line.text()),
        );

      for (const path of paths) {
        await openScreen(page, path);
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        for (const { id, impact, nodes } of violations)
          if (impact === 'serious' || impact === 'critical')
            note(`${id} ${nodes[0].html.slice(0, 200)}`);
        const raw = RAW.exec(await page.getByRole('main').innerText());
        if (raw) note(`shows “${raw[0]}”`);
      }
      await context.close();
    }
    expect(faults).toEqual([]);
  });
}
