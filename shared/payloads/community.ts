import { IsOptional } from 'class-validator';
import { POST_TYPES, type PostType } from '../enums';
import { COMMENT_LENGTH, REPORT_REASON_LENGTH, REVIEW_LENGTH, STARS } from '../limits';
import { Id, OneOf, TextOf, WholeNumber } from '../validation/rules';

export class ReviewPayload {
  @WholeNumber(STARS)
  rating!: number;

  @TextOf(REVIEW_LENGTH)
  text!: string;

  @IsOptional()
  @WholeNumber(STARS)
  longevity?: number | null;

  @IsOptional()
  @WholeNumber(STARS)
  sillage?: number | null;
}

export class NewReviewPayload extends ReviewPayload {
  @Id()
  perfumeId!: string;
}

export class CommentPayload {
  @Id()
  reviewId!: string;

  @IsOptional()
  @Id()
  parentId?: string | null;

  @TextOf(COMMENT_LENGTH)
  text!: string;
}

export class FollowPayload {
  @Id()
  followeeId!: string;
}

export class PostTarget {
  @OneOf(POST_TYPES)
  targetType!: PostType;

  @Id()
  targetId!: string;
}

export class ReportPayload extends PostTarget {
  @TextOf(REPORT_REASON_LENGTH)
  reason!: string;
}
