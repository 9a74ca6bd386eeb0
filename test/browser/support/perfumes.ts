import { randomInt } from 'node:crypto';
import { addPerfume } from '../../server/add-perfume';

/** A perfume that no other test has touched. */
export async function freshPerfume(api) {
  const name = `Essai ${randomInt(1e6, 1e7)}`;
  const database = { first: async (text, values) => (await api.sql(text, values))[0] };
  return { name, id: await addPerfume(database, { name }) };
}

export async function openPerfume(app, { name }) {
  await app.tab('Search').click();
  await app.field('Search perfumes').fill(name);
  await app.button(new RegExp(name)).click();
}

export const perfumeRows = page =>
  page.getByRole('button', { name: / (Feminine|Masculine|Shared)\b/ });

export const getPerfumeRail = (page, title) =>
  page.getByTestId('perfume-rail').filter({ has: page.getByRole('heading', { name: title }) });
