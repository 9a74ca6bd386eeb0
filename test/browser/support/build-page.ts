import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Builds the dev page once and serves it, with React in development mode so that it warns. */
export default async function buildPage() {
  process.env.NODE_ENV = 'development';
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(join(tmpdir(), 'scentiform-page-'));
  const config = {
    configFile: join(__dirname, '../../../dev/web/vite.config.mts'),
    mode: 'development',
    logLevel: 'error',
    build: { outDir, minify: false, reportCompressedSize: false },
    preview: { port: 0 },
  };
  await build(config);
  const server = await preview(config);
  [process.env.PAGE_URL] = server.resolvedUrls.local;

  return async () => {
    await server.close();
    await rm(outDir, { recursive: true });
  };
}
