import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Stands between a server and the test's database, so that the test can cut the line. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const clients = new Set();
  let isCut = false;

  const proxy = createServer(client => {
    if (isCut) {
      return client.resetAndDestroy();
    }
    clients.add(client);
    pipeline(client, connect(Number(port || 5432), hostname), client, () => clients.delete(client));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.address().port}` }).href,
    cut() {
      isCut = true;
      clients.forEach(client => client.destroy());
    },
    mend() {
      isCut = false;
    },
    stop: () => once(proxy.close(), 'close'),
  };
}
