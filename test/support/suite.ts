import { afterAll, afterEach } from 'vitest';
import { startServer } from './server';

/** A server for one test file: `const server = await serverForSuite()`. */
export async function serverForSuite(options = {}) {
  const server = await startServer(options);
  afterEach(server.clock.reset);
  afterAll(server.stop);
  return server;
}
