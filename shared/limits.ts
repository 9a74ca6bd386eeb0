export interface Range {
  min: number;
  max: number;
}

export const NICKNAME_LENGTH: Range = { min: 2, max: 20 };
export const REVIEW_LENGTH: Range = { min: 10, max: 2000 };
export const COMMENT_LENGTH: Range = { min: 1, max: 500 };
export const REPORT_REASON_LENGTH: Range = { min: 1, max: 500 };
export const BANNER_TITLE_LENGTH: Range = { min: 1, max: 60 };
export const SEARCH_TEXT_LENGTH: Range = { min: 0, max: 200 };
export const STARS: Range = { min: 1, max: 5 };
export const PAGES: Range = { min: 1, max: 100_000 };

export const PAGE_SIZE = 20;
export const MAX_FILTER_VALUES = 30;
export const MAX_BANNERS = 100;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

export const SIGN_IN_CODE_DIGITS = 6;
export const SIGN_IN_CODE_MINUTES = 10;
export const QUESTION_COUNT = 16;
export const RECOMMENDATION_COUNT = 12;
export const DAILY_POSTS = { review: 10, comment: 60 } as const;
export const PURGE_DELAY_DAYS = 14;
