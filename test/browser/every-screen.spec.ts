import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from './support/fixtures';
import { createModeratorWithContent, openScreen, SCREENS } from './support/screens';

// French has the longest labels, and 320×568 is the smallest supported window.
test.use({ locale: 'fr-FR', viewport: { width: 320, height: 568 } });

/** Runs in the page. Returns the words under `root` that are split across two lines. */
function findSplitWords(root) {
  const splitWords = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    for (const match of walker.currentNode.textContent.matchAll(/\p{L}+/gu)) {
      const range = new Range();
      range.setStart(walker.currentNode, match.index);
      range.setEnd(walker.currentNode, match.index + match[0].length);
      const lineTops = new Set([...range.getClientRects()].map(rect => rect.top));
      const isUrl = match.input.startsWith('http');
      if (lineTops.size > 1 && !isUrl) {
        splitWords.push(match[0]);
      }
    }
  }
  return splitWords;
}

// Tests share a database, and expect the report queue to fit on one page.
test.afterEach(({ api }) => api.sql('DELETE FROM reports'));

test('SCREENS has an entry for every screen component', () => {
  const screenNames = readdirSync(join(__dirname, '../../screens'), { recursive: true })
    .filter(path => path.endsWith('Screen.tsx'))
    .map(path => basename(path, 'Screen.tsx'));

  expect(Object.keys(SCREENS).sort()).toEqual(screenNames.sort());
});

for (const screenName of Object.keys(SCREENS)) {
  test.describe(screenName, () => {
    test.beforeEach(async ({ app, api, page }) => {
      await openScreen(screenName, { app, page, moderator: await createModeratorWithContent(api) });
    });

    test('has no serious axe violation', ({ app }) => app.expectAccessible());

    test('splits no word across lines', async ({ page }) => {
      expect(await page.locator('#app').evaluate(findSplitWords)).toEqual([]);
    });
  });
}
