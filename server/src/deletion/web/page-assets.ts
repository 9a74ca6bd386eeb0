import { basename, join } from 'node:path';

// The build copies these files to the same places under dist/: see nest-cli.json.
const APP_ASSETS = '../../../../assets';
const FILES = [
  'page.css',
  `${APP_ASSETS}/icon/mark.svg`,
  `${APP_ASSETS}/fonts/Fraunces-Bold.ttf`,
  `${APP_ASSETS}/fonts/PlusJakartaSans-Regular.ttf`,
  `${APP_ASSETS}/fonts/PlusJakartaSans-SemiBold.ttf`,
];

/** Each file's path, by its name. */
export const PAGE_ASSETS = new Map(FILES.map(file => [basename(file), join(__dirname, file)]));
