const START = '/delete-account';

export const PAGE_PATHS = {
  start: START,
  code: `${START}/code`,
  confirm: `${START}/confirm`,
  receipt: (receiptKey: string) => `${START}/receipt/${receiptKey}`,
  asset: (file: string) => `${START}/assets/${file}`,
};
