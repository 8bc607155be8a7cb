import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions, signedInState } from './support/chromium';
import { openScreen, startDemo } from './support/demo';

// Draws the README's pictures. With `--all FOLDER`, every screen at `--widths` in `--locale` instead.
const { values } = parseArgs({
  options: {
    all: { type: 'string' },
    widths: { type: 'string', default: '360,390,820,1440' },
    locale: { type: 'string', default: 'en-GB' },
  },
});
const { server, people, screens } = await startDemo();
const browser = await chromium.launch(launchOptions);

async function shoot(who: string, paths: string[], width: number): Promise<Buffer[]> {
  const storageState = people[who] ? await signedInState(server.url, people[who]) : undefined;
  const page = await browser.newPage({
    baseURL: server.url,
    storageState,
    locale: values.locale,
    viewport: { width, height: 900 },
    serviceWorkers: 'block',
  });
  await page.clock.setFixedTime(server.clock.now());
  const pictures = [];
  for (const path of paths) {
    await openScreen(page, path);
    await page.waitForTimeout(path.includes('map') ? 4000 : 300);
    pictures.push(await page.screenshot());
  }
  await page.close();
  return pictures;
}

if (values.all) {
  for (const width of values.widths.split(',').map(Number)) {
    for (const [who, paths] of Object.entries(screens)) {
      for (const [index, picture] of (await shoot(who, paths, width)).entries()) {
        await sharp(picture).toFile(
          `${values.all}/${width}-${who}-${String(index).padStart(2, '0')}.png`,
        );
      }
    }
  }
} else {
  const desks = await shoot('admin', ['/planning', '/history?q=leak'], 1440);
  const phones = await shoot('technician', screens.technician.slice(0, 2), 390);
  for (const [index, name] of ['planning', 'history'].entries()) {
    await sharp(desks[index])
      .extend({ right: 410, background: '#11101C' })
      .composite([{ input: phones[index], left: 1460, top: 0 }])
      .webp({ quality: 88 })
      .toFile(`docs/${name}.webp`);
  }
}
await browser.close();
await server.stop();
