import { Body, Controller, Get, HttpCode, HttpStatus, Post, Put } from '@nestjs/common';
import { BannerOrderPayload, BannerPayload } from '../../../shared/payloads/admin';
import { CallerId, OpenTo } from '../auth/access';
import { IdParam } from '../common/payload.pipe';
import { AcceptsImage, ImageBytes } from '../images/image-upload';
import { BannersService } from './banners.service';

@Controller()
@OpenTo('moderators')
export class BannersController {
  constructor(private readonly banners: BannersService) {}

  @Get('banners')
  @OpenTo('guests')
  listActive() {
    return this.banners.list({ active: true });
  }

  @Get('admin/banners')
  listAll() {
    return this.banners.list({});
  }

  @Post('admin/banners')
  create(@CallerId() moderatorId: string, @Body() payload: BannerPayload) {
    return this.banners.create(moderatorId, payload);
  }

  @Put('admin/banners/:id')
  update(@CallerId() moderatorId: string, @IdParam() id: string, @Body() payload: BannerPayload) {
    return this.banners.updateBanner(moderatorId, id, payload);
  }

  @Put('admin/banner-order')
  @HttpCode(HttpStatus.NO_CONTENT)
  reorder(@CallerId() moderatorId: string, @Body() { ids }: BannerOrderPayload) {
    return this.banners.reorder(moderatorId, ids);
  }

  @Post('admin/banner-images')
  @AcceptsImage()
  storeImage(@CallerId() moderatorId: string, @ImageBytes() upload: Buffer) {
    return this.banners.storeImage(moderatorId, upload);
  }
}
