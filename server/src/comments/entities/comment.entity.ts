import { Column, Entity } from 'typeorm';
import { Post } from '../../posts/post';

@Entity('comments')
export class CommentEntity extends Post {
  @Column('uuid', { name: 'review_id' })
  reviewId!: string;

  /** Always a top comment: replies nest one level. */
  @Column('uuid', { name: 'parent_id', nullable: true })
  parentId!: string | null;
}
