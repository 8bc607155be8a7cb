import type { Locator } from '@playwright/test';

const MOST_STOPS = 80;

/** Reaches a control with Tab alone, then types in it or, given no text, presses Return. */
export async function tabTo(control: Locator, text?: string) {
  const { keyboard } = control.page();
  const element = await control.elementHandle();
  for (let stops = 0; await element.evaluate((it) => it !== document.activeElement); stops++) {
    if (stops === MOST_STOPS) throw new Error(`Tab does not reach ${control}.`);
    await keyboard.press('Tab');
  }
  await (text === undefined ? keyboard.press('Enter') : keyboard.type(text));
}
