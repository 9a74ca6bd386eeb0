import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { Role } from '../../../../shared/enums';
import type { ScentCode } from '../../../../shared/taste';

@Entity('users')
export class User {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** The trimmed, lower-case mail address. */
  @Column('text', { name: 'auth_subject', nullable: true })
  authSubject!: string | null;

  @Column('text', { nullable: true })
  nickname!: string | null;

  @Column('text', { name: 'nickname_key', nullable: true })
  nicknameKey!: string | null;

  @Column('uuid', { name: 'avatar_id', nullable: true })
  avatarId!: string | null;

  @Column('text', { name: 'scent_code', nullable: true })
  scentCode!: ScentCode | null;

  @Column('smallint', { name: 'axis_scores', array: true, nullable: true })
  axisScores!: number[] | null;

  @Column('text')
  role!: Role;

  @Column('timestamptz', { name: 'created_at' })
  createdAt!: Date;

  @Column('timestamptz', { name: 'deleted_at', nullable: true })
  deletedAt!: Date | null;
}
