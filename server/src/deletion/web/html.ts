import escapeHtml from 'escape-html';

export class Html {
  constructor(readonly source: string) {}
}

type Part = Html | string | number | false | undefined;

const sourceOf = (part: Part) => (part instanceof Html ? part.source : escapeHtml(`${part || ''}`));

/** Escapes everything that is put in, unless it is `Html` already. */
export const html = (markup: TemplateStringsArray, ...parts: Part[]) =>
  new Html(String.raw({ raw: markup }, ...parts.map(sourceOf)));
