import { expect, test } from './support/fixtures';
import { perfumeRows } from './support/perfumes';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.tab('Search').click();
});

test('acceptance check 5: a search without matches offers to clear the filters', async ({
  app,
  page,
}) => {
  await page.getByRole('checkbox', { name: 'Include discontinued' }).check();
  await app.field('Search perfumes').pressSequentially('xyzq');

  await expect(app.text('No perfumes match')).toBeVisible();
  await app.expectAccessible();

  await app.button('Clear filters').click();
  await expect(perfumeRows(page).first()).toBeVisible();
  await expect(app.field('Search perfumes')).toHaveValue('');
  await expect(page.getByRole('checkbox')).not.toBeChecked();
});

test('brands and notes are found by name in their pickers', async ({ app, page }) => {
  for (const [facet, field, text, name] of [
    ['Brand', 'Search brands', 'hermes', 'Hermès'],
    ['Notes', 'Search notes', 'veti', 'Vetiver'],
  ]) {
    const options = page.getByRole('dialog').getByRole('checkbox');
    await app.button(facet).click();
    await app.field(field).fill(text);
    await expect(options).toHaveText([name]);
    await options.check();
    await app.expectAccessible();
    await app.button('Done').click();
  }

  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Hermès', 'Vetiver']);
  await expect(app.button(/Terre d.Hermès/).first()).toBeVisible();
  await expect(perfumeRows(page).filter({ hasNotText: /^Hermès/ })).toHaveCount(0);
  await app.expectAccessible();
});

test('scrolling through 500 results shows each once, with few rows mounted', async ({
  app,
  api,
  page,
}) => {
  await api.sql(
    `WITH brand AS (INSERT INTO brands (name) VALUES ('Longlist') RETURNING id)
     INSERT INTO perfumes (brand_id, name) SELECT id, 'Row ' || n FROM brand, generate_series(1, 500) n`,
  );
  const rows = page.getByText(/^Row \d+$/);
  const seen = new Set();
  await app.field('Search perfumes').fill('longlist');
  await rows.first().hover();

  while (seen.size < 500) {
    const mounted = await rows.allTextContents();
    expect(mounted.length).toBeLessThan(80);
    expect(new Set(mounted).size).toBe(mounted.length);
    mounted.forEach(name => seen.add(name));
    await rows.evaluateAll(all => all.at(-1).scrollIntoView());
  }
});
