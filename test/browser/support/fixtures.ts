import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { Client } from 'pg';
import { visitorsOf } from '../../server/visitors';

async function serveApi({ model }, provide) {
  const server = fork(join(__dirname, 'api-main.ts'), [model], {
    execArgv: ['-r', join(__dirname, '../../../dev/register.js')],
  });
  const exited = once(server, 'exit');
  const [started] = await Promise.race([once(server, 'message'), exited]);
  if (!started?.url) {
    throw new Error('The API did not start.');
  }
  const database = new Client(started.databaseUrl);
  await database.connect();
  const sql = async (text, values) => (await database.query(text, values)).rows;
  const visitors = visitorsOf(started.url);

  await provide({
    ...visitors,
    url: started.url,
    sql,
    async signUpModerator() {
      const { id, email } = await visitors.signUp();
      await sql(`UPDATE users SET role = 'moderator' WHERE id = $1`, [id]);
      return visitors.signIn(email);
    },
  });
  await database.end();
  server.disconnect();
  await exited;
}

function appOn(page, api) {
  const address = `${process.env.PAGE_URL}?apiPort=${new URL(api.url).port}`;
  const button = name => page.getByRole('button', { name, exact: true });
  const field = name => page.getByRole('textbox', { name, exact: true });
  const tab = name => page.getByRole('tab', { name, exact: true });
  return {
    button,
    field,
    tab,
    /** Leaves out the screens underneath, which stay in the page. */
    text: text => page.getByText(text).filter({ visible: true }),

    /** Opens the app for a guest, or with a member of `api` already signed in. */
    async open(member?) {
      if (member) {
        await page.route(
          address,
          route =>
            route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
          { times: 1 },
        );
        await page.goto(address);
        await page.evaluate(keychain => {
          localStorage.clear();
          Object.assign(localStorage, { keychain, launched: true });
        }, JSON.stringify(member.tokens));
      }
      await page.goto(address);
    },

    async openSettings() {
      await tab('Profile').click();
      await button('Settings').click();
    },

    /** Fills in the Sign in screen, which must be showing. A new member also needs a nickname. */
    async signIn(email, nickname?) {
      await field('Email').fill(email);
      await button('Send me a code').click();
      await field('Six-digit code').waitFor();
      await field('Six-digit code').fill(await api.latestCode(email));
      await button('Sign in').click();
      await field('Six-digit code').waitFor({ state: 'hidden' });
      if (nickname) {
        await field('Nickname').fill(nickname);
        await button('Continue').click();
      }
    },

    async expectAccessible() {
      await page.waitForFunction(() =>
        document
          .getAnimations()
          .every(
            ({ playState, effect }) =>
              playState !== 'running' || effect.getTiming().iterations === Infinity,
          ),
      );
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual(
        [],
      );
    },
  };
}

// Chromium logs every refused or failed request, which tests cause on purpose. A 500 still counts.
const isFailedApiCall = (message, api) =>
  message.location().url.startsWith(api.url) &&
  /^Failed to load resource(?!.* 500 )/.test(message.text());

export const test = base.extend({
  /** The server's recommendation model: `trained`, or `failing`. */
  model: ['trained', { scope: 'worker', option: true }],
  api: [serveApi, { scope: 'worker', timeout: 180_000 }],
  app: ({ page, api }, provide) => provide(appOn(page, api)),
  cleanConsole: [
    async ({ context, api }, provide) => {
      const complaints = [];
      context.on('weberror', failure => complaints.push(failure.error().stack));
      context.on('console', message => {
        if (['error', 'warning'].includes(message.type()) && !isFailedApiCall(message, api)) {
          complaints.push(message.text());
        }
      });
      await provide();
      expect(complaints).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
