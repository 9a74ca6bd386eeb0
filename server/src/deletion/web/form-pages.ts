import { PURGE_DELAY_DAYS, SIGN_IN_CODE_MINUTES } from '../../../../shared/limits';
import { type Html, html } from './html';
import type { PageContent, PageFrame } from './page-frame';
import { PAGE_PATHS } from './page-paths';

/** What was typed, and what was wrong with the field or went wrong otherwise. */
export interface FormState {
  email?: string;
  erasePostsNow?: boolean;
  fieldError?: string;
  failure?: string;
}

const field = (name: string, label: string, attributes: Html, { fieldError, failure }: FormState) =>
  html`<div class="field">
      <label for="${name}">${label}</label>
      <input
        id="${name}"
        name="${name}"
        required
        ${attributes}
        ${fieldError && html`aria-invalid="true" aria-describedby="error" autofocus`}
      />
      ${fieldError && html`<p id="error" role="alert">${fieldError}</p>`}
    </div>
    ${failure && html`<p class="failure" role="alert">${failure}</p>`}`;

export function emailPage({ t, link }: PageFrame, form: FormState): PageContent {
  // Not type="email": browsers then refuse or respell the accented addresses that sign-in accepts.
  const attributes = html`inputmode="email" autocapitalize="none" spellcheck="false"
  autocomplete="email" value="${form.email}"`;
  return {
    title: t('title'),
    lead: t('lead'),
    body: html`<div class="card">
        <section>
          <h2>${t('erasedNow')}</h2>
          <p>${t('personalData')}</p>
        </section>
        <section>
          <h2>${t('erasedLater', { days: PURGE_DELAY_DAYS })}</h2>
          <p>${t('posts')} ${t('untilThen')}</p>
        </section>
      </div>
      <form method="post" action="${link(PAGE_PATHS.code)}">
        ${field('email', t('email'), attributes, form)}
        <button type="submit">${t('sendCode')}</button>
      </form>
      <p class="note">${t('exportHint')}</p>`,
  };
}

export function codePage({ t, link }: PageFrame, form: FormState): PageContent {
  const { email, erasePostsNow } = form;
  return {
    title: t('codeTitle'),
    lead: t('codeLead', { email, minutes: SIGN_IN_CODE_MINUTES }),
    body: html`<form method="post" action="${link(PAGE_PATHS.confirm)}">
        <input type="hidden" name="email" value="${email}" />
        ${field('code', t('code'), html`inputmode="numeric" autocomplete="one-time-code"`, form)}
        <label class="card choice">
          ${t('erasePostsNow')}
          <input type="checkbox" name="erasePostsNow" ${erasePostsNow && html`checked`} />
        </label>
        <button type="submit" class="danger">${t('confirm')}</button>
        <button class="secondary" formaction="${link(PAGE_PATHS.code)}" formnovalidate>
          ${t('resend')}
        </button>
      </form>
      <a href="${link(PAGE_PATHS.start)}">${t('otherEmail')}</a>`,
  };
}

/** The same whether or not the address had an account. */
export function donePage({ t }: PageFrame, { email }: FormState): PageContent {
  return {
    title: t('doneTitle'),
    lead: t('doneLead', { email }),
    body: html`<div class="card">
      <section>
        <h2>${t('doneHeading')}</h2>
        <p>${t('doneReceipt')}</p>
      </section>
    </div>`,
  };
}
