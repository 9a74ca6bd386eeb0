import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { DAY, HOUR } from '../../../shared/durations';
import { orNotFound } from '../common/api-error';
import { Clock, shifted } from '../common/clock';
import { Database } from '../database/database';
import { Settings } from '../settings';
import { Image } from './entities/image.entity';

@Injectable()
export class ImagesService {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  urlOf(imageId: string): string {
    return `${this.settings.publicUrl}/images/${imageId}`;
  }

  async find(id: string): Promise<Image> {
    return orNotFound(await this.database.orm.findOneBy(Image, { id }), 'image');
  }

  /** Skips images newer than one day, because an image is uploaded before its banner is saved. */
  @Interval(HOUR)
  async deleteUnreferencedImages(): Promise<void> {
    await this.database.rows(
      `DELETE FROM images WHERE id IN (
         SELECT id FROM images WHERE owner_id IS NULL AND created_at < $1
           AND NOT EXISTS (SELECT FROM perfumes WHERE image_id = images.id)
           AND NOT EXISTS (SELECT FROM banners WHERE image_id = images.id)
         FOR UPDATE SKIP LOCKED
       )`,
      [shifted(this.clock.now(), -DAY)],
    );
  }
}
