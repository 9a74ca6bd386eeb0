import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { PostType } from '../../../../shared/enums';

@Entity('reports')
export class ReportEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text', { name: 'target_type' })
  targetType!: PostType;

  @Column('uuid', { name: 'target_id' })
  targetId!: string;

  /** Lets a member report a post again only once its text has changed. */
  @Column('bytea', { name: 'reported_text_hash', nullable: true })
  reportedTextHash!: Buffer | null;

  @Column('uuid', { name: 'reporter_id', nullable: true })
  reporterId!: string | null;

  @Column('text')
  reason!: string;

  @Column('text')
  state!: 'open' | 'resolved';

  @Column('timestamptz', { name: 'created_at' })
  createdAt!: Date;
}
