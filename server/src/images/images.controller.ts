import { Controller, Get, Header, Res, StreamableFile } from '@nestjs/common';
import type { Response } from 'express';
import { DAY, SECOND } from '../../../shared/durations';
import { OpenTo } from '../auth/access';
import { IdParam } from '../common/payload.pipe';
import { ImagesService } from './images.service';

@Controller('images')
export class ImagesController {
  constructor(private readonly images: ImagesService) {}

  @Get(':id')
  @OpenTo('anonymous')
  @Header('Cross-Origin-Resource-Policy', 'cross-origin')
  async show(@IdParam() id: string, @Res({ passthrough: true }) response: Response) {
    const { jpeg, ownerId } = await this.images.find(id);
    // An avatar stays unstored, so that no cache outlives its owner's account.
    if (!ownerId) {
      response.set('Cache-Control', `public, max-age=${(365 * DAY) / SECOND}, immutable`);
    }
    return new StreamableFile(jpeg, { type: 'image/jpeg' });
  }
}
