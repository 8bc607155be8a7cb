import { fileURLToPath } from 'node:url';
import { assembleServices } from './assemble';
import { withoutValues } from './http/requestLog';
import { builtWebApp } from './http/webApp';
import { serve } from './serve';
import { readSettings } from './settings';

try {
  const services = await assembleServices(readSettings(process.env));
  const webApp = builtWebApp(
    fileURLToPath(new URL('../../client/dist', import.meta.url)),
    services.settings,
  );
  // The queue does not await its record of a task's end, so a connection lost just then
  // would end the process.
  process.on('unhandledRejection', (error) =>
    services.log.error({ fault: withoutValues(error) }, 'Unawaited work failed'),
  );
  const running = await serve(services, { webApp });
  services.log.info(`Aplomb is at ${services.settings.PUBLIC_URL}`);

  // The listeners stay: npm passes on a signal that this process may have had already.
  await new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  await running.stop();
  process.exit(0);
} catch (error) {
  console.error(`Aplomb cannot start.\n${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
