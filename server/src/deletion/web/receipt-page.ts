import type { DeletionStatus } from '../../../../shared/responses/accounts';
import { longDate } from '../long-date';
import { html } from './html';
import type { PageContent, PageFrame } from './page-frame';

const TICK = 'm7.5 12.5 3 3 6-6.5';
const CLOCK_HANDS = 'M12 7v5l3.5 2';

const step = (done: boolean, heading: string, text: string) =>
  html`<section class="step ${done && 'done'}">
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <circle cx="12" cy="12" r="12" />
      <path d="${done ? TICK : CLOCK_HANDS}" />
    </svg>
    <h2>${heading}</h2>
    <p>${text}</p>
  </section>`;

export function receiptPage({ t, language }: PageFrame, status: DeletionStatus): PageContent {
  const erased = status.state !== 'pending';
  const purged = status.state === 'purged';
  const date = longDate(new Date(status.purgeBy), language);
  return {
    title: t(`${status.state}Title`),
    lead: t(`${status.state}Lead`),
    body: html`<div class="card">
        ${step(erased, t(erased ? 'erased' : 'erasing'), t('personalData'))}
        ${step(purged, t(purged ? 'erased' : 'erasedBy', { date }), t('posts'))}
      </div>
      <p class="note">${t('receiptNote')}</p>`,
  };
}
