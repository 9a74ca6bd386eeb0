import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { formatReport } from '../catalogue/format-report';
import { importCatalogue } from '../catalogue/import-catalogue';
import { SetupError } from '../common/setup-error';
import { runCommand } from './run-command';

const USAGE =
  'Usage: npm run catalogue:import -- FILE [--encoding NAME] [--keep-fabricated] [--full-report]';

function readArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        encoding: { type: 'string' },
        'keep-fabricated': { type: 'boolean' },
        'full-report': { type: 'boolean' },
      },
    });
  } catch {
    throw new SetupError(USAGE);
  }
}

runCommand(async database => {
  const { positionals, values } = readArguments();
  if (positionals.length !== 1) {
    throw new SetupError(USAGE);
  }
  // npm runs a script in its package's folder, and says in INIT_CWD where it was typed.
  const file = resolve(process.env.INIT_CWD ?? '', positionals[0]);
  console.log(`Reading ${file}`);
  const report = await importCatalogue(database, file, {
    encoding: values.encoding,
    keepFabricated: values['keep-fabricated'],
    onProgress: (saved, total) => console.log(`Saving perfumes: ${saved} of ${total}`),
  });
  console.log(formatReport(report, values['full-report']).join('\n'));
  if (report.added + report.updated + report.unchanged === 0) {
    throw new SetupError('The file has no row that can be imported.');
  }
});
