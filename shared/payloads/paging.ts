import { PAGES } from '../limits';
import { FromText, WholeNumber } from '../validation/rules';

export class PageQuery {
  @FromText(text => (text === '' ? PAGES.min : Number(text)))
  @WholeNumber(PAGES)
  page: number = PAGES.min;
}
