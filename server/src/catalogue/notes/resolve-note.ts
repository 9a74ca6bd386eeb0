import { NOTE_FAMILIES, type NoteFamily } from '../../../../shared/enums';
import type { Note } from '../../../../shared/responses/perfumes';
import { foldWords } from '../fold';
import { remembering } from '../remembering';
import { NOTE_TABLE } from './note-table';
import { mayFollow, mayPrecede } from './qualifiers';

const MOST_WORDS_IN_NOTE = 4;

interface KnownNote extends Note {
  aliases: string[];
}

function parseEntry(entry: string, family: NoteFamily): KnownNote {
  const [name, ...aliases] = entry.split(/[:,]/).map(part => part.trim());
  return { id: foldWords(name).join('-'), name, family, aliases };
}

export const NOTES: KnownNote[] = NOTE_FAMILIES.flatMap(family =>
  NOTE_TABLE[family]
    .trim()
    .split(/[;\n]/)
    .map(entry => parseEntry(entry, family)),
);

const singular = (word: string) =>
  word
    .replace(/leaves$/, 'leaf')
    .replace(/ies$/, 'y')
    .replace(/s$/, '');

const keyOf = (words: string[]) => singular(words.join(''));

const NOTES_BY_KEY = new Map(
  NOTES.flatMap(note => [note.name, ...note.aliases].map(name => [keyOf(foldWords(name)), note])),
);

/** Takes known qualifiers off either end, as few as it can, so "Pink pepper CO2" is no pepper. */
function findNote(words: string[]): KnownNote | undefined {
  for (let length = Math.min(words.length, MOST_WORDS_IN_NOTE); length > 0; length--) {
    for (let start = words.length - length; start >= 0; start--) {
      const note = NOTES_BY_KEY.get(keyOf(words.slice(start, start + length)));
      if (
        note &&
        words.slice(0, start).every(mayPrecede) &&
        words.slice(start + length).every(word => mayFollow(singular(word), note.family))
      ) {
        return note;
      }
    }
  }
  return undefined;
}

/** The note that a spelling stands for, if the table knows it. */
export const resolveNote = remembering((spelling: string): Note | undefined => {
  const withoutAside = spelling.replace(/\(.*\)/, '');
  return findNote(foldWords(spelling)) ?? findNote(foldWords(withoutAside));
});
