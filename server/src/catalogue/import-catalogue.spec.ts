import { plainPicture } from '../../../test/server/pictures';
import { runProgram } from '../../../test/server/run-program';
import { scratchFilesForSuite } from '../../../test/server/scratch-files';
import { createTestDatabase } from '../../../test/server/test-database';
import { openDatabase } from '../database/open-database';
import { importCatalogue } from './import-catalogue';

const write = scratchFilesForSuite();
let testDatabase;
let database;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  database = await openDatabase(testDatabase.url);
});
beforeEach(() => database.rows('TRUNCATE brands, notes, images CASCADE'));
afterAll(async () => {
  await database.close();
  await testDatabase.drop();
});

const HEADER = 'brand,name,year,concentration,base_notes,country,popularity';
const ROWS = [HEADER, 'Aster,Vespér,2011,EDP,"Indian oud, Moon dust",,40', 'ASTER,Dawn,,Hair Mist'];

const importLines = (lines, options?) =>
  importCatalogue(database, write(lines.join('\n')), options);
const perfumes = () => database.rows('SELECT * FROM perfumes ORDER BY name DESC');
const version = async () => (await database.first('TABLE catalogue_version')).version;

/** With `xmin`, so that a row written again with the same values shows too. */
const everything = () =>
  Promise.all(
    ['brands', 'notes', 'perfumes', 'perfume_listings', 'images', 'catalogue_version'].map(table =>
      database.rows(`SELECT *, xmin FROM ${table} ORDER BY 1`),
    ),
  );

describe('an import', () => {
  it('stores perfumes, their brand and the notes, and raises the version', async () => {
    const versionBefore = await version();
    expect(await importLines(ROWS)).toMatchObject({
      added: 2,
      updated: 0,
      unknownNotes: [{ spelling: 'Moon dust', mentions: 1 }],
    });
    expect(await perfumes()).toMatchObject([
      {
        name: 'Vespér',
        year: 2011,
        concentration: 'EDP',
        base_notes: ['Indian oud', 'Moon dust'],
        note_ids: ['oud'],
        popularity: 40,
        rating_count: 0,
      },
      { name: 'Dawn', year: null, concentration: 'other', product_type: 'Hair Mist' },
    ]);
    expect(await database.rows('SELECT name FROM brands')).toEqual([{ name: 'Aster' }]);
    expect(await database.first("SELECT * FROM notes WHERE id = 'oud'")).toMatchObject({
      family: 'woody',
      aliases: expect.arrayContaining(['agarwood']),
    });
    expect(await version()).toBe(versionBefore + 1);
  });

  it('writes nothing the second time', async () => {
    await importLines(ROWS);
    const before = await everything();
    expect(await importLines(ROWS)).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
    expect(await everything()).toEqual(before);
  });

  it("fills in from a second source, and keeps ids, spelling and members' ratings", async () => {
    await importLines(ROWS);
    await database.rows('UPDATE perfumes SET rating_avg = 4.5, rating_count = 2');
    const [vesper, dawn] = await perfumes();
    const report = await importLines([
      'url;Perfume;Brand;Country;Gender;Year;Base',
      'https://example.com/1;vesper;aster;France;men;2011;musk',
    ]);
    expect(report).toMatchObject({ added: 0, updated: 1 });
    expect(await perfumes()).toEqual([{ ...vesper, gender_lean: 'masculine' }, dawn]);
    expect(await database.rows('SELECT name, country FROM brands')).toEqual([
      { name: 'Aster', country: 'France' },
    ]);
  });

  it('replaces starter data', async () => {
    await importLines([HEADER, 'aster,Vesper,,,Rose,Italy'], { starter: true });
    const [{ id }] = await perfumes();
    await importLines([HEADER, 'Aster,Vespér,,,Oud,France']);
    expect(await perfumes()).toMatchObject([{ id, name: 'Vespér', note_ids: ['oud'] }]);
    expect(await database.rows('TABLE brands')).toMatchObject([
      { name: 'Aster', country: 'France' },
    ]);
  });

  it('reuses the brand of the same name when two stored brands are aliases', async () => {
    await database.rows("INSERT INTO brands (name) VALUES ('Mugler'), ('Thierry Mugler')");
    await importLines([HEADER, 'Mugler,Angel']);
    expect(
      await database.rows('SELECT b.name FROM perfumes p JOIN brands b ON b.id = p.brand_id'),
    ).toEqual([{ name: 'Mugler' }]);
  });

  it('reads the notes of every perfume again once the note table has changed', async () => {
    await importLines(ROWS);
    await database.rows("UPDATE notes SET id = 'agar' WHERE id = 'oud'");
    await database.rows("UPDATE perfumes SET note_ids = '{agar}'");
    await importLines([HEADER, 'Birch,Air']);
    expect((await perfumes()).map(perfume => perfume.note_ids)).toEqual([['oud'], [], []]);
    expect(await database.rows("SELECT id FROM notes WHERE id IN ('agar', 'oud')")).toEqual([
      { id: 'oud' },
    ]);
  });

  it('leaves the catalogue as it was when it fails after saving', async () => {
    await importLines(ROWS);
    const before = await everything();
    const onProgress = () => {
      throw new Error('Interrupted');
    };
    await expect(
      importLines([HEADER, 'Aster,Vesper,2011,EDP,Rose', 'Birch,Air'], { onProgress }),
    ).rejects.toThrow('Interrupted');
    expect(await everything()).toEqual(before);
  });

  it('takes turns with other imports', async () => {
    const reports = await Promise.all([1, 2, 3].map(() => importLines(ROWS)));
    expect(reports.map(report => report.added).sort()).toEqual([0, 0, 2]);
  });
});

describe('the image column', () => {
  const picture = colour => plainPicture(64, 64, colour).png().toBuffer();

  async function importImage(colour) {
    write(await picture(colour), 'bottles/vesper.png');
    await importLines(['brand,name,image', 'Aster,Vesper,bottles/vesper.png']);
    return database.first('SELECT i.id, i.jpeg FROM perfumes p JOIN images i ON i.id = p.image_id');
  }

  it('stores a PNG file as a JPEG', async () => {
    const { jpeg } = await importImage('plum');
    expect(jpeg.toString('hex', 0, 2)).toBe('ffd8');
  });

  it('stores an unchanged file only once', async () => {
    await importImage('plum');
    const before = await everything();
    await importImage('plum');
    expect(await everything()).toEqual(before);
  });

  it('replaces the image when the file changes', async () => {
    const oldImage = await importImage('plum');
    const newImage = await importImage('gold');
    expect(newImage.jpeg).not.toEqual(oldImage.jpeg);
  });

  it('warns of a file that is missing, broken or outside the folder', async () => {
    write(await picture('plum'), 'outside.png');
    write('not a picture', 'shop/broken.png');
    const lines = [
      'brand,name,image',
      'Aster,A,missing.png',
      'Aster,B,broken.png',
      'Aster,C,../outside.png',
    ];
    const report = await importCatalogue(database, write(lines.join('\n'), 'shop/list.csv'));
    expect(report.warnings).toEqual([
      { line: 2, cause: expect.stringContaining('not a file beside or below the CSV') },
      { line: 3, cause: expect.stringContaining('JPEG, PNG or WebP') },
      { line: 4, cause: expect.stringContaining('not a file beside or below the CSV') },
    ]);
    expect((await perfumes()).map(perfume => perfume.image_id)).toEqual([null, null, null]);
  });
});

describe('the command', () => {
  const run = (...args) =>
    runProgram('server/src/commands/import-catalogue.ts', { args, env: testDatabase.env }).ended;

  it('shows progress and a report', async () => {
    const text = 'brand,name,top_notes,price\nAster,Été,Moon dust,90\nAster,,,';
    const { exitCode, output } = await run(
      write(Buffer.from(text, 'latin1')),
      '--encoding',
      'latin1',
    );
    expect(output.split('\n')).toEqual(
      expect.arrayContaining([
        'Saving perfumes: 1 of 1',
        'Added 1, updated 0, unchanged 0, skipped 1.',
        '  line 3: no name',
        '  price',
        '  Moon dust (1)',
      ]),
    );
    expect(exitCode).toBe(0);
    expect(await perfumes()).toMatchObject([{ name: 'Été' }]);
  });

  it('fails on a broken file with one line, and imports none of it', async () => {
    const { exitCode, output } = await run(write('brand,name\nAster,Vesper\nAster,"Dawn'));
    expect(output).toMatch(/\nCannot read .*Quote Not Closed.* line 3\n$/);
    expect(exitCode).toBe(1);
    expect(await perfumes()).toEqual([]);
  });
});
