import { Injectable } from '@nestjs/common';
import { orNotFound } from '../common/api-error';
import { Database } from '../database/database';
import { Settings } from '../settings';
import { Image } from './entities/image.entity';

@Injectable()
export class ImagesService {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
  ) {}

  urlOf(imageId: string): string {
    return `${this.settings.publicUrl}/images/${imageId}`;
  }

  async find(id: string): Promise<Image> {
    return orNotFound(await this.database.orm.findOneBy(Image, { id }), 'image');
  }
}
