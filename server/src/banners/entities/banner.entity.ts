import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { PerfumeFilter } from '../../../../shared/payloads/search';

@Entity('banners')
export class BannerEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid', { name: 'image_id' })
  imageId!: string;

  @Column('text')
  title!: string;

  @Column('jsonb')
  filter!: PerfumeFilter;

  @Column('integer', { name: 'position' })
  order!: number;

  @Column('boolean')
  active!: boolean;
}
