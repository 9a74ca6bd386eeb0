import { Catch } from '@nestjs/common';
import type { Request, Response } from 'express';
import { MINUTE, SECOND } from '../../../../shared/durations';
import type { ErrorBody, ErrorCode } from '../../../../shared/responses/common';
import { ErrorFilter } from '../../common/error.filter';
import { Settings } from '../../settings';
import { codePage, emailPage, type FormState } from './form-pages';
import { html } from './html';
import { type PageContent, PageFrame } from './page-frame';
import { PAGE_PATHS } from './page-paths';
import type { PageText } from './page-wording';

const FAILURES: Partial<Record<ErrorCode, PageText>> = {
  rate_limited: 'tooMany',
  mail_unavailable: 'mailDown',
};

function wordFailure({ t }: PageFrame, error: ErrorBody, otherwise: PageText): string {
  const minutes = Math.ceil(((error.retryAfterSeconds ?? 0) * SECOND) / MINUTE);
  return t(FAILURES[error.code] ?? otherwise, { minutes });
}

function formAgain(frame: PageFrame, { body = {} }: Request, error: ErrorBody): PageContent {
  const onCodePage = 'code' in body && !error.fields?.email;
  const [fieldError] =
    error.code === 'wrong_code' ? [frame.t('wrongCode')] : Object.values(error.fields ?? {});
  const form: FormState = {
    email: typeof body.email === 'string' ? body.email : '',
    erasePostsNow: Boolean(body.erasePostsNow),
    ...(fieldError
      ? { fieldError }
      : { failure: wordFailure(frame, error, onCodePage ? 'notDeleted' : 'unavailable') }),
  };
  return onCodePage ? codePage(frame, form) : emailPage(frame, form);
}

function errorPage(frame: PageFrame, error: ErrorBody): PageContent {
  const { t, link } = frame;
  return error.code === 'not_found' || error.code === 'bad_request'
    ? {
        title: t('unknownTitle'),
        lead: t('unknownLead'),
        body: html`<a href="${link(PAGE_PATHS.start)}">${t('title')}</a>`,
      }
    : { title: t('failedTitle'), lead: wordFailure(frame, error, 'unavailable') };
}

/** Answers the web pages' errors with a page. It is global, since middleware errors reach no other. */
@Catch()
export class PageErrorFilter extends ErrorFilter {
  constructor(private readonly settings: Settings) {
    super();
  }

  protected send(response: Response, error: ErrorBody): void {
    const request = response.req;
    if (!request.path.startsWith(PAGE_PATHS.start)) {
      return super.send(response, error);
    }
    const frame = new PageFrame(response, this.settings);
    frame.send(
      request.method === 'POST' ? formAgain(frame, request, error) : errorPage(frame, error),
    );
  }
}
