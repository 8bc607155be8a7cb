import { addDays, atTime, dayOf } from '@aplomb/domain/time/calendar';
import type { Locator, Page } from '@playwright/test';

export const zone = 'Europe/Paris';
export const HOUR_PX = 72;

export const day = addDays(dayOf(new Date().toISOString(), zone), 3);
export const at = (time: string) => atTime(day, time, zone);

export const block = (page: Page, title: string) =>
  page.getByTestId('calendar').getByRole('button', { name: title });

export async function centreOf(target: Locator) {
  await target.waitFor();
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragByMouse(page: Page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 8 });
  await page.getByTestId('ghost').waitFor();
  await page.mouse.up();
}

/** Holds a finger down, then moves it if `to` is given, and lifts it. */
export async function holdByTouch(page: Page, from, to?) {
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', from);
  await page.getByTestId('ghost').waitFor();
  for (let step = 1; to && step <= 6; step++) {
    await touch('touchMove', {
      x: from.x + ((to.x - from.x) * step) / 6,
      y: from.y + ((to.y - from.y) * step) / 6,
    });
  }
  await touch('touchEnd');
}
