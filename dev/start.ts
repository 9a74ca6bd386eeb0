import concurrently from 'concurrently';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { listen } from '../server/src/common/listen';
import { runProgram } from '../server/src/common/setup-error';
import { checkEnvironment, portRule } from '../server/src/settings';
import { createDatabaseIfMissing } from './api/databases';
import { devSettings, LOOPBACK } from './api/dev-environment';

async function requireFreePort(port: number, setting: string): Promise<void> {
  const probe = createServer();
  await listen(probe, { port, host: LOOPBACK }, setting);
  await once(probe.close(), 'close');
}

runProgram(async () => {
  const { databaseUrl, port } = devSettings();
  const webPort = Number(checkEnvironment({ WEB_PORT: portRule(5173) }, process.env)('WEB_PORT'));
  // Checked here, because a watched process that fails waits for an edit and does not exit.
  await requireFreePort(port, 'PORT');
  await requireFreePort(webPort, 'WEB_PORT');
  await createDatabaseIfMissing(databaseUrl);

  console.log(`App: http://${LOOPBACK}:${webPort}`);
  const { result } = concurrently(
    [
      'node --watch --watch-preserve-output -r ./dev/register.js dev/api/main.ts',
      'vite --config dev/web/vite.config.mts --logLevel warn --clearScreen false',
    ],
    { raw: true, killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => process.exit(1));
});
