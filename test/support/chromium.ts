import which from 'which';

const names = ['chromium', 'chromium-browser', 'google-chrome'];
const executablePath =
  process.env.CHROMIUM_PATH ??
  names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath)
  throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');

export const launchOptions = {
  executablePath,
  args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
};

export const desk = { viewport: { width: 1440, height: 900 } };
export const phone = { viewport: { width: 390, height: 844 }, hasTouch: true };

/** The browser state of someone who has signed in: the cookie, and the session that the app keeps. */
export async function signedInState(serverUrl: string, person) {
  const session = { state: { session: await person.get('/session') }, version: 0 };
  return {
    cookies: [
      {
        name: 'aplomb_session',
        value: person.token,
        domain: new URL(serverUrl).hostname,
        path: '/api',
        expires: -1,
        httpOnly: true,
        secure: false,
        sameSite: 'Strict' as const,
      },
    ],
    origins: [
      { origin: serverUrl, localStorage: [{ name: 'session', value: JSON.stringify(session) }] },
    ],
  };
}
