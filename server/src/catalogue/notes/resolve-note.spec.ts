import { NOTES, resolveNote } from './resolve-note';

describe('the note table', () => {
  it('gives every note an id of its own, which is a slug', () => {
    const slugs = NOTES.map(note => note.id).filter(id => /^[a-z]+(-[a-z]+)*$/.test(id));
    expect(new Set(slugs).size).toBe(NOTES.length);
  });

  it('gives no name or alias to two notes', () => {
    const strays = NOTES.flatMap(note =>
      [note.name, ...note.aliases].filter(spelling => resolveNote(spelling) !== note),
    );
    expect(strays).toEqual([]);
  });

  it.each([
    ['Indian oud', 'oud'],
    ['AGARWOOD', 'oud'],
    ['agarwood (oud)', 'oud'],
    ['Cloudberry', 'cloudberry'],
    ['Nagarmotha', 'cypriol'],
    ['Bulgarian rose absolute', 'rose'],
    ['Rose petals', 'rose'],
    ['Rosemary', 'rosemary'],
    ['Brazilian rosewood', 'rosewood'],
    ['Rock rose', 'labdanum'],
    ['Pink pepper CO2', 'pink-pepper'],
    ['Black pepper', 'pepper'],
    ['Peppermint', 'mint'],
    ['lily-of-the-valley', 'lily-of-the-valley'],
    ['Pink water lily', 'water-lily'],
    ['Bitter orange blossom', 'orange-blossom'],
    ['Violet leaves', 'violet-leaf'],
    ['juniper berries', 'juniper'],
    ['Oak moss', 'oakmoss'],
    ['Praliné', 'praline'],
    ['Clearwood™', 'patchouli'],
    ['Vetiver (Haiti)', 'vetiver'],
  ])('reads "%s" as %s', (spelling, id) => {
    expect(resolveNote(spelling)?.id).toBe(id);
  });

  it.each(['Cloud', 'Prickly pear', 'Cherry wood', 'Coconut blossom', 'White', 'constructor', ''])(
    'does not guess at "%s"',
    spelling => expect(resolveNote(spelling)).toBeUndefined(),
  );
});
