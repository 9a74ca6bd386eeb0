import { join } from 'node:path';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const project = join(import.meta.dirname, '../..');
const webPort = Number(process.env.WEB_PORT || 5173);

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: join(project, `node_modules/.vite/${webPort}`),
  server: {
    host: '127.0.0.1',
    port: webPort,
    strictPort: true,
  },
  define: { 'import.meta.env.API_PORT': JSON.stringify(process.env.PORT || '3000') },
  css: { postcss: { plugins: [tailwindcss(join(project, 'tailwind.config.js'))] } },
  plugins: [rnw({ jsxImportSource: 'nativewind' })],
});
