import { gzipSync } from 'node:zlib';
import { scratchFilesForSuite } from '../../../../test/server/scratch-files';
import { readCatalogue } from './read-catalogue';

const write = scratchFilesForSuite();
const read = (lines, options?) => readCatalogue(write(lines.join('\n')), options);
const factsIn = ({ rows }) => rows.map(row => row.facts);

describe('our own layout', () => {
  it('reads every column', async () => {
    const file = await read([
      'id,brand,name,year,concentration,top_notes,heart_notes,base_notes,accords,moods,gender,discontinued,country,niche,popularity,image',
      '7,Aster,Vesper,2011,EDP,"Lemon, Tea (green, iced)",Rose,Oud,"Oriental, Woody",Calm|cozy,Women,yes,France,FALSE,"1,200",vesper.png',
    ]);
    expect(file.rows).toEqual([
      {
        line: 2,
        identity: '7',
        image: 'vesper.png',
        facts: {
          brand: 'Aster',
          name: 'Vesper',
          year: 2011,
          form: 'EDP',
          notes: { top: ['Lemon', 'Tea (green, iced)'], heart: ['Rose'], base: ['Oud'] },
          accords: ['amber', 'woody'],
          moods: ['calm', 'cosy'],
          genderLean: 'feminine',
          discontinued: true,
          country: 'France',
          niche: false,
          popularity: 1200,
        },
      },
    ]);
  });

  const PLAIN = 'brand,name,year,top_notes\nAster,Été,2011,"Lemon, Rose"\n';
  const PLAIN_FACTS = [
    {
      brand: 'Aster',
      name: 'Été',
      year: 2011,
      notes: { top: ['Lemon', 'Rose'], heart: [], base: [] },
    },
  ];

  it.each([
    ['semicolons', 'brand;name;year;top_notes\nAster;Été;2011;Lemon, Rose'],
    ['tabs', 'brand\tname\tgender\tyear\ttop_notes\nAster\tÉté\t\t2011\tLemon, Rose'],
    ['a BOM and Windows line ends', `\uFEFF${PLAIN.replaceAll('\n', '\r\n')}`],
    [
      'other letter case and spacing',
      'NAME, Brand, "Top Notes", Year\n Été , Aster, "Lemon,Rose", 2011.0',
    ],
    ['empty rows', `\n${PLAIN.replace('\n', '\n\n,,,\n')}\n`],
    ['a title row', `Our "best" perfumes, by brand\n\n${PLAIN}`],
    ['decomposed accents', PLAIN.normalize('NFD')],
  ])('reads a file with %s alike', async (_, text) => {
    const file = await read([text]);
    expect(factsIn(file)).toEqual(PLAIN_FACTS);
    expect(file.skipped).toEqual([]);
  });

  it('reads a gzipped file', async () => {
    expect(factsIn(await readCatalogue(write(gzipSync(PLAIN), 'plain.csv.gz')))).toEqual(
      PLAIN_FACTS,
    );
  });

  it('asks for the encoding of a file that is not UTF-8, and then reads it', async () => {
    const path = write(Buffer.from(PLAIN, 'latin1'));
    await expect(readCatalogue(path)).rejects.toThrow(/not UTF-8.*--encoding/);
    expect(factsIn(await readCatalogue(path, { encoding: 'latin1' }))).toEqual(PLAIN_FACTS);
  });

  it('refuses a file without the required columns', async () => {
    await expect(read(['brand,year', 'Aster,2011'])).rejects.toThrow('"brand" and "name"');
  });

  it('names the line and cause of all that it leaves out', async () => {
    const file = await read([
      'Spring list',
      'brand,name,year,gender,moods,price',
      '',
      'Aster,"Two\nLines",soon',
      ',Vesper',
      'Aster,Vesper,,sometimes',
      'Aster,Vesper,,,calm,cosy,90',
      'Aster,Ves\0per',
      `Aster,${'e'.repeat(301)}`,
      'Aster,Kept,,,"grumpy, calm",90',
    ]);
    expect(file.skipped).toEqual([
      { line: 4, cause: 'year "soon" is not a year' },
      { line: 6, cause: 'no brand' },
      { line: 7, cause: 'gender "sometimes" is not feminine, masculine or shared' },
      { line: 8, cause: expect.stringContaining('more cells than the header') },
      { line: 9, cause: 'holds a control character' },
      { line: 10, cause: 'the name is longer than 300 characters' },
    ]);
    expect(file.warnings).toEqual([{ line: 11, cause: expect.stringContaining('mood "grumpy"') }]);
    expect(file.unreadColumns).toEqual(['price']);
    expect(factsIn(file)).toEqual([{ brand: 'Aster', name: 'Kept', moods: ['calm'] }]);
  });
});

describe("Parfumo's layout", () => {
  const HEADER =
    'Number,Name,Brand,Release_Year,Concentration,URL,Rating_Count,Main_Accords,Top_Notes';

  it.each([
    ['1,Million Lucky,Aster,,,/1_Million_Lucky', '1 Million Lucky'],
    ['1957,Aster,Aster,,,/1957', '1957'],
    ['360,° Red for Men,Aster,,,/360_Red', '360° Red for Men'],
    ['5,th Street,Aster,,,/5th-street', '5th Street'],
    ['1881,pour Homme Aster 1990 After Shave,Aster,1990,After Shave,/1881-pour', '1881 pour Homme'],
    ['51,Aster 1999 Parfum,Aster,1999,Parfum,/51', '51'],
    ['6.,Vetiver,Aster,,,/Vetiver_No_6_1', '6.1 Vetiver'],
    [',N°5 Aster 1986 Eau de Parfum,ASTER,1986.0,Eau de Parfum,/N5', 'N°5'],
    [',Bleu de Aster Aster Cologne,Aster,,Cologne,/bleu', 'Bleu de Aster'],
    [',Bleu de Aster,Aster,,,/bleu', 'Bleu de Aster'],
    [',Aster,Aster,,,/aster', 'Aster'],
    [',Fig Salt + Stone,Salt + Stone,,,/fig', 'Fig'],
    [',Vesper Aster Eau de Parfum Intense,Aster,,Eau de Parfum Intense,/v', 'Vesper Intense'],
  ])('names the row %s "%s"', async (row, name) => {
    expect(factsIn(await read([HEADER, row]))).toMatchObject([{ name }]);
  });

  it('reads both published forms alike, and cuts the second name of a brand', async () => {
    const file = await read([
      HEADER,
      ',Vesper,Aster / Астер,2011.0,,/v,93.0,,',
      'NA,Vesper,Aster / Астер,2011,NA,/v,93,NA,NA',
    ]);
    const facts = { brand: 'Aster', name: 'Vesper', year: 2011, popularity: 93 };
    expect(factsIn(file)).toEqual([facts, facts]);
  });

  it('skips fabricated rows, only in this layout and only by default', async () => {
    const lines = [HEADER, ',Fake,Aster,,,/f,,,"Rose, Tar"', ',Real,Aster,,,/r,,,Birch tar'];
    expect((await read(lines)).skipped).toEqual([
      { line: 2, cause: 'fabricated: it holds a planted note' },
    ]);
    expect((await read(lines, { keepFabricated: true })).rows).toHaveLength(2);
    expect((await read(['brand,name,top_notes', 'Aster,Road,Tar'])).rows).toHaveLength(1);
  });

  it('skips lost names and repeated headers', async () => {
    const file = await read([
      HEADER,
      ',NAME?,Aster,,,/x',
      ',Name,Brand,,Concentration,URL,,Main Accords',
      'NA,Name,Brand,NA,Concentration,URL,NA',
    ]);
    expect(file.skipped.map(remark => remark.cause)).toEqual([
      'the source lost the name',
      'repeats the header',
      'repeats the header',
    ]);
  });

  it('ranks a fully described perfume whose vote count is lost with its brand', async () => {
    const five = '"Fresh, Fruity, Citrus, Woody, Smoky"';
    const file = await read([
      HEADER,
      ',Counted,Aster,,,/a,400',
      `,Famous,Aster,,,/b,,${five}`,
      `,Famous Aster Hair Mist,Aster,,Hair Mist,/c,,${five}`,
      ',Obscure,Aster,,,/d,,Fresh',
      `,Alone,Birch,,,/e,,${five}`,
    ]);
    expect(factsIn(file).map(facts => facts.popularity ?? 0)).toEqual([400, 400, 0, 0, 0]);
  });
});

describe("Fragrantica's layout", () => {
  it.each(['Rating Value;Rating Count', 'rating_value;rating_count'])(
    'reads a file with %s',
    async ratings => {
      const file = await read([
        `url;Perfume;Brand;Country;Gender;${ratings};Year;Top;Middle;Base;mainaccord1;mainaccord2;mainaccord3`,
        'https://example.com/1;l-eau-d-aster-eau-de-parfum;maison-aster;France;unisex;3,57;2972;1992;melon, mint;rose;musk;fresh;musky;',
      ]);
      expect(factsIn(file)).toEqual([
        {
          brand: 'Maison Aster',
          name: "L'Eau d'Aster Eau de Parfum",
          year: 1992,
          form: 'Eau de Parfum',
          notes: { top: ['melon', 'mint'], heart: ['rose'], base: ['musk'] },
          accords: ['fresh', 'musk'],
          genderLean: 'shared',
          country: 'France',
          popularity: 2972,
        },
      ]);
    },
  );
});
