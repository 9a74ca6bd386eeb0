import { REPORT_QUEUES, type ReportQueue } from '../enums';
import { BANNER_TITLE_LENGTH, MAX_BANNERS } from '../limits';
import { Id, ListOf, Nested, OneOf, TextOf, YesOrNo } from '../validation/rules';
import { PageQuery } from './paging';
import { PerfumeFilter } from './search';

export class ReportQueueQuery extends PageQuery {
  @OneOf(REPORT_QUEUES)
  queue: ReportQueue = 'open';
}

export class BannerPayload {
  @TextOf(BANNER_TITLE_LENGTH)
  title!: string;

  @Id()
  imageId!: string;

  @Nested(PerfumeFilter)
  filter!: PerfumeFilter;

  @YesOrNo()
  active: boolean = true;
}

export class BannerOrderPayload {
  @Id({ each: true })
  @ListOf({ min: 1, max: MAX_BANNERS })
  ids!: string[];
}
