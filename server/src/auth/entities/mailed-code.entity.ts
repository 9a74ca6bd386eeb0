import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** Anyone can type any address, so it is kept only as a hash. */
abstract class AddressEvent {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('bytea', { name: 'address_hash' })
  addressHash!: Buffer;

  @Column('timestamptz', { name: 'created_at' })
  createdAt!: Date;
}

@Entity('sign_in_codes')
export class MailedCode extends AddressEvent {
  @Column('bytea', { name: 'code_hash' })
  codeHash!: Buffer;

  @Column('boolean')
  used!: boolean;
}

@Entity('wrong_code_tries')
export class WrongCodeTry extends AddressEvent {}
