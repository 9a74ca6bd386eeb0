/** Inserts one perfume and resolves to its id. Other fields are column names. */
export async function addPerfume(database, { brand = 'Maison Essai', ...fields } = {}) {
  const { id: brandId } =
    (await database.first('SELECT id FROM brands WHERE name = $1', [brand])) ??
    (await database.first('INSERT INTO brands (name) VALUES ($1) RETURNING id', [brand]));
  const row = { brand_id: brandId, name: 'Essai', ...fields };
  const columns = Object.keys(row);
  const { id } = await database.first(
    `INSERT INTO perfumes (${columns}) VALUES (${columns.map((_, index) => `$${index + 1}`)}) RETURNING id`,
    Object.values(row),
  );
  return id;
}
