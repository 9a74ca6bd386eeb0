import { Column, Entity } from 'typeorm';
import { Post } from '../../posts/post';

@Entity('reviews')
export class ReviewEntity extends Post {
  @Column('uuid', { name: 'perfume_id' })
  perfumeId!: string;

  @Column('smallint', { nullable: true })
  rating!: number | null;

  @Column('smallint', { nullable: true })
  longevity!: number | null;

  @Column('smallint', { nullable: true })
  sillage!: number | null;

  @Column('timestamptz', { name: 'edited_at', nullable: true })
  editedAt!: Date | null;
}
