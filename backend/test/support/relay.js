import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A link to the tests' PostgreSQL that can be lost, until the end of `scope`. After `loseAt(text)`,
 * the first message with that text is the last that gets anywhere, and neither end is told.
 */
export async function startRelay(scope, databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port };
  const sockets = [];
  let trigger, onLost;
  let isLost = false;

  const relay = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(target);
    sockets.push(near, far);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', (chunk) => {
        if (trigger && chunk.includes(trigger)) onLost((isLost = true));
        if (!isLost) to.write(chunk);
      });
      for (const ending of ['end', 'error']) from.on(ending, () => isLost || to.destroy());
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  scope.after(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });

  url.port = relay.address().port;
  return {
    url: url.href,
    loseAt(text) {
      trigger = text;
      return new Promise((resolve) => (onLost = resolve));
    },
  };
}
