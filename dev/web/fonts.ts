import { FONTS } from '../../theme/typography';

const FONT_FILES = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  query: '?inline',
  import: 'default',
  eager: true,
});

/** Holds the files themselves, since an SVG that is drawn as an image can fetch nothing. */
export const FONT_FACES = Object.values(FONTS)
  .map(
    name =>
      `@font-face { font-family: ${name}; font-weight: 100 900; src: url(${FONT_FILES[`../../assets/fonts/${name}.ttf`]}); }`,
  )
  .join('\n');

export async function loadFonts(): Promise<void> {
  document.head.append(Object.assign(document.createElement('style'), { textContent: FONT_FACES }));
  await Promise.all(Object.values(FONTS).map(name => document.fonts.load(`1em ${name}`)));
}
