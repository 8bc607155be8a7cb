import { pino } from 'pino';
import { openDatabase } from './db/database';
import { features } from './features';
import { addressBook } from './features/addresses/geocoder';
import { inboxPush } from './features/notifications/inboxPush';
import { typstRenderer } from './pdf/renderer';
import { systemClock } from './services/clock';
import { folderStore } from './services/fileStore';
import { smtpMailer } from './services/mailer';
import { s3Store } from './services/s3Store';
import { deriveSecrets } from './services/secrets';
import type { Services } from './services/services';
import { smsGateway } from './services/smsSender';
import { blame, type Settings } from './settings';

/** The real services for these settings, except for those that the caller hands in. */
export async function assembleServices(
  settings: Settings,
  handedIn: Partial<Services> = {},
): Promise<Services> {
  const log = pino({ level: settings.LOG_LEVEL });
  const database = await openDatabase(settings.DATABASE_URL, log).catch(blame('DATABASE_URL'));
  const services: Services = {
    settings,
    log,
    database,
    secrets: await deriveSecrets(settings.APP_SECRET),
    clock: systemClock,
    files: settings.S3_BUCKET ? await s3Store(settings) : folderStore(settings.FILES_DIR),
    geocoder: addressBook(database.shared),
    renderer: typstRenderer(),
    mailer: settings.SMTP_URL ? smtpMailer(settings.SMTP_URL, settings.MAIL_FROM) : null,
    sms: settings.SMS_GATEWAY_URL ? smsGateway(settings.SMS_GATEWAY_URL) : null,
    push: inboxPush(() => services),
    listeners: features.flatMap((feature) => feature.listeners ?? []),
    ...handedIn,
  };
  return services;
}
