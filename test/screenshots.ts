import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions, signedInState } from './support/chromium';
import { impose } from './support/conditions';
import { openScreen, startDemo } from './support/demo';
import { createFirm } from './support/firm';

// Draws the README's pictures. With `--all FOLDER`, it draws every role's screens instead, at
// `--widths`, in `--languages` and `--states` (full, empty, long, loading, failed, offline).
const { values } = parseArgs({
  options: {
    all: { type: 'string' },
    widths: { type: 'string', default: '360,390,820,1440' },
    languages: { type: 'string', default: 'en' },
    states: { type: 'string', default: 'full' },
    only: { type: 'string', default: '' },
  },
});
const { server, people, screens } = await startDemo();
await server.settle();
const browser = await chromium.launch(launchOptions);

const firm = await createFirm(server);
const newcomers = {
  admin: firm.admin,
  planner: await firm.hire({ name: 'Hugo Marin', role: 'planner' }),
  technician: await firm.hire(),
};

async function shoot(who: string, paths: string[], { width, language = 'en', state = 'full' }) {
  const person = (state === 'empty' ? newcomers : people)[who];
  await person?.patch('/me', { language });
  const page = await browser.newPage({
    baseURL: server.url,
    storageState: person ? await signedInState(server.url, person) : undefined,
    locale: language,
    viewport: { width, height: 900 },
    serviceWorkers: 'block',
  });
  await page.clock.setFixedTime(server.clock.now());
  await impose(page, state);
  const pictures = [];
  for (const path of paths) {
    await openScreen(page, path, { loaded: state !== 'loading' });
    await page.waitForTimeout(path.includes('map') ? 4000 : 300);
    pictures.push(await page.screenshot());
  }
  await page.close();
  return pictures;
}

if (values.all) {
  await mkdir(values.all, { recursive: true });
  const settings = values.states
    .split(',')
    .flatMap((state) => values.languages.split(',').map((language) => ({ state, language })))
    .flatMap((rest) => values.widths.split(',').map((px) => ({ ...rest, width: Number(px) })));
  for (const setting of settings) {
    for (const [who, all] of Object.entries(screens)) {
      const paths = all.filter((path) => new RegExp(values.only).test(who + path));
      for (const [index, picture] of (await shoot(who, paths, setting)).entries()) {
        const name = [...Object.values(setting), who, String(index).padStart(2, '0')].join('-');
        await sharp(picture).toFile(`${values.all}/${name}.png`);
      }
    }
  }
} else {
  const desks = await shoot('admin', ['/planning', '/history?q=leak&status=completed'], {
    width: 1440,
  });
  const phones = await shoot('technician', screens.technician.slice(0, 2), { width: 390 });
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
