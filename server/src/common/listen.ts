import { once } from 'node:events';
import type { ListenOptions, Server } from 'node:net';
import { codeOf } from './error-code';
import { SetupError } from './setup-error';

export async function listen(
  server: Server,
  address: ListenOptions,
  setting = 'PORT',
): Promise<void> {
  await once(server.listen(address), 'listening').catch((error: unknown) => {
    const cause =
      codeOf(error) === 'EADDRINUSE' ? 'is taken' : `cannot be opened (${codeOf(error)})`;
    throw new SetupError(`Port ${address.port} ${cause}. Set ${setting} to a free port.`);
  });
}
