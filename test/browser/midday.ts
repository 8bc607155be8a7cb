import { createFirm } from '../support/firm';

/** A company whose clock reads about noon, for journeys that midnight would upset. */
export function firmAtMidday(server) {
  const hoursBehind = new Date().getUTCHours() - 12;
  return createFirm(server, { timeZone: `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}` });
}
