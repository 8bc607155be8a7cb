import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between the server and one of its services, so that the service can be taken away. */
export async function relayTo(address: string) {
  const target = new URL(address);
  const sockets = new Set();
  let open = true;
  const relay = createServer((inward) => {
    if (!open) return inward.destroy();
    const onward = connect(Number(target.port), target.hostname);
    for (const [socket, other] of [
      [inward, onward],
      [onward, inward],
    ]) {
      sockets.add(socket);
      socket
        .on('error', () => other.destroy())
        .on('close', () => sockets.delete(socket))
        .pipe(other);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `${target.protocol}//127.0.0.1:${relay.address().port}`,
    async cut() {
      open = false;
      for (const socket of sockets) socket.destroy();
    },
    mend: async () => void (open = true),
  };
}
