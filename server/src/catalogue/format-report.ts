import { groupBy } from './group-by';
import type { ImportReport } from './import-catalogue';
import type { Remark } from './reading/read-catalogue';

const SHORT_LIST = 30;

/** The report as lines of text. Long lists are cut short unless `full` is set. */
export function formatReport(report: ImportReport, full = false): string[] {
  const { added, updated, unchanged, skipped, warnings, unreadColumns, unknownNotes } = report;

  const shortened = (items: string[]) =>
    full || items.length <= SHORT_LIST
      ? items
      : [
          ...items.slice(0, SHORT_LIST),
          `and ${items.length - SHORT_LIST} more (see --full-report)`,
        ];

  const byCause = (remarks: Remark[]) =>
    [...groupBy(remarks, remark => remark.cause)].map(([cause, same]) => {
      const lines = shortened(same.map(remark => String(remark.line))).join(', ');
      return same.length === 1
        ? `line ${lines}: ${cause}`
        : `${cause} (${same.length} rows): lines ${lines}`;
    });

  const section = (title: string, items: string[]) =>
    items.length > 0 ? ['', `${title}:`, ...shortened(items).map(item => `  ${item}`)] : [];

  const unknownMentions = unknownNotes.reduce((sum, note) => sum + note.mentions, 0);
  return [
    `Added ${added}, updated ${updated}, unchanged ${unchanged}, skipped ${skipped.length}.`,
    ...section('Skipped rows', byCause(skipped)),
    ...section('Imported with a warning', byCause(warnings)),
    ...section('Columns that were not read', unreadColumns),
    ...section(
      `Unknown notes, kept as written (${unknownMentions} of ${report.noteMentions} mentions)`,
      unknownNotes.map(({ spelling, mentions }) => `${spelling} (${mentions})`),
    ),
  ];
}
