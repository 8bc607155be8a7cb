import type { Page, Route } from '@playwright/test';

const LONG = ' de Saint-Barthélemy-Châteauneuf Wolfeschlegelsteinhausenbergerdorff et Associés';
const named = /^(name|title|address|.+Name|.+Address)$/;

async function withLongNames(route: Route) {
  const response = await route.fetch();
  if (!response.headers()['content-type']?.includes('json')) return route.fulfill({ response });
  const json = JSON.parse(await response.text(), (key, value) =>
    named.test(key) && typeof value === 'string' ? value + LONG : value,
  );
  return route.fulfill({ response, json });
}

const answers = {
  long: withLongNames,
  loading: async () => {},
  offline: (route: Route) => route.abort('internetdisconnected'),
  failed: (route: Route) =>
    route.fulfill({
      status: 500,
      json: { status: 500, code: 'internal', detail: 'Something went wrong on our side.' },
    }),
};

/** Makes the server seem slow, absent or broken to a page, or full of very long names. */
export async function impose(page: Page, condition: string) {
  if (!(condition in answers)) return;
  await page.route(
    ({ pathname }) => pathname.startsWith('/api/') && pathname !== '/api/live',
    // A page that moves on drops its requests.
    (route) => answers[condition](route).catch(() => undefined),
  );
}
