import { download, endpoint, nothing } from '../api/endpoint';

/** A live event names only what went stale; the app then asks again, under its own rights. */
export type Topic =
  | 'interventions'
  | 'availability'
  | 'positions'
  | 'inbox'
  | 'messages'
  | 'reviews'
  | 'billing'
  | 'sites';

export const liveStream = endpoint('get', '/live', {
  summary: 'Follow changes as server-sent events',
  permission: 'signedIn',
  input: nothing,
  output: download,
});
