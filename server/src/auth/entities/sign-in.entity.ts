import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** One device's sign-in. Its tokens die with it. */
@Entity('sign_ins')
export class SignIn {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid', { name: 'user_id' })
  userId!: string;

  @Column('timestamptz', { name: 'created_at' })
  createdAt!: Date;
}
