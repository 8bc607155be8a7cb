import type { Logger } from 'pino';
import type { Database } from '../db/database';
import type { EventListener } from '../features/interventions/events';
import type { Renderer } from '../pdf/renderer';
import type { Clock } from './clock';
import type { FileStore } from './fileStore';
import type { Geocoder } from './geocoder';
import type { Mailer } from './mailer';
import type { PushSender } from './pushSender';
import type { Secrets } from './secrets';
import type { SmsSender } from './smsSender';
import type { Settings } from '../settings';

/** Everything that the server reaches for. An entry point builds them and hands them in. */
export interface Services {
  settings: Settings;
  log: Logger;
  database: Database;
  secrets: Secrets;
  clock: Clock;
  files: FileStore;
  geocoder: Geocoder;
  renderer: Renderer;
  /** Null when the operator has set none up. */
  mailer: Mailer | null;
  sms: SmsSender | null;
  push: PushSender;
  /** What follows from an intervention's events, inside the same transaction. */
  listeners: EventListener[];
}
