import type { Page } from '@playwright/test';
import { drawPhoto } from '../support/fieldWork';
import { button, expect } from './fixtures';

export const box = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const shown = (page: Page, text) => expect(page.getByText(text).first()).toBeVisible();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Takes the next job from Today to its own screen, in progress. */
export async function driveAndArrive(page: Page, sharing = 'Do not share') {
  await button(page, 'Start route').click();
  await button(page, sharing).click();
  await button(page, 'Arrived, start work').click();
  await expect(button(page, 'Complete')).toBeVisible();
}

export async function pickPhoto(page: Page, kind: 'before' | 'after', buffer?: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, `Choose ${kind} photos from the gallery`).click();
  await (
    await chooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: buffer ?? (await drawPhoto()) });
  await expect(button(page, new RegExp(`^${kind} photo`, 'i')).first()).toBeVisible();
}

export async function typeReport(page: Page, text: string) {
  await openTab(page, 'Report');
  await box(page, 'What was done').pressSequentially(text);
}

export async function openPad(page: Page) {
  await openTab(page, 'Signature');
  await button(page, 'Collect the signature').click();
  await page.getByLabel('Signer’s name').fill('Anne Morel');
}

export async function drawOnPad(page: Page) {
  const { x, y, height } = await page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  const line = y + height * 0.75;
  await page.mouse.move(x + 40, line);
  await page.mouse.down();
  for (let step = 1; step < 24; step++)
    await page.mouse.move(x + 40 + step * 10, line + Math.sin(step) * 40);
  await page.mouse.up();
}

export async function completeJob(page: Page) {
  await button(page, 'Complete').click();
  await button(page, 'Complete the job').click();
}
