import type { Response } from 'express';
import { type Language, LANGUAGES } from '../../../../shared/enums';
import { createWording, languageOf } from '../../common/language';
import type { Settings } from '../../settings';
import { type Html, html } from './html';
import { PAGE_PATHS } from './page-paths';
import { PAGE_WORDING, type PageText } from './page-wording';

// In place of helmet's, whose upgrade-insecure-requests would break the forms over plain HTTP.
const CONTENT_POLICY = [
  "default-src 'self'",
  "script-src 'none'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const word = createWording(PAGE_WORDING);

export interface PageContent {
  title: string;
  lead: string;
  body?: Html;
}

/** The language, links and surroundings of the page that answers one request. */
export class PageFrame {
  readonly language: Language;

  constructor(
    private readonly response: Response,
    private readonly settings: Settings,
  ) {
    this.language = languageOf(response.req);
  }

  readonly t = (text: PageText, values?: object) => word(this.language, text, values);

  readonly link = (path: string, language = this.language) =>
    `${this.publicPath(path)}?lang=${language}`;

  send({ title, lead, body }: PageContent): void {
    const logo = this.publicPath(PAGE_PATHS.asset('mark.svg'));
    const page = html`<!doctype html>
      <html lang="${this.language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title} · Scentiform</title>
          <link rel="icon" href="${logo}" />
          <link rel="stylesheet" href="${this.publicPath(PAGE_PATHS.asset('page.css'))}" />
        </head>
        <body>
          <header>
            <img src="${logo}" alt="" width="40" height="40" />
            <span class="brand">Scentiform</span>
            ${this.languageLink()}
          </header>
          <main>
            <h1>${title}</h1>
            <p>${lead}</p>
            ${body}
          </main>
        </body>
      </html>`;
    this.response.set('Content-Security-Policy', CONTENT_POLICY).type('html').send(page.source);
  }

  /** A link cannot repeat a form's post, so the answer to one has none. */
  private languageLink() {
    const { method, path } = this.response.req;
    const [other] = LANGUAGES.filter(language => language !== this.language);
    const name = word(other, 'languageName');
    return (
      method === 'GET' && html`<a href="${this.link(path, other)}" lang="${other}">${name}</a>`
    );
  }

  private publicPath(path: string): string {
    return new URL(this.settings.publicUrl).pathname.replace(/\/$/, '') + path;
  }
}
