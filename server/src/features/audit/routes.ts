import { listAuditEvents } from '@aplomb/domain/audit/endpoints';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { readAuditLog } from './queries';

export const audit: Feature = { routes: [route(listAuditEvents, readAuditLog)] };
