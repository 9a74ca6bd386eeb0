import { Column, PrimaryGeneratedColumn } from 'typeorm';
import type { PostStatus } from '../../../shared/enums';

/** The columns that reviews and comments share. */
export abstract class Post {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** Null in a placeholder. */
  @Column('uuid', { name: 'user_id', nullable: true })
  userId!: string | null;

  @Column('text')
  text!: string;

  @Column('text')
  status!: PostStatus;

  @Column('timestamptz', { name: 'created_at' })
  createdAt!: Date;
}
