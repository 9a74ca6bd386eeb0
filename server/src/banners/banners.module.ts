import { Module } from '@nestjs/common';
import { ImagesModule } from '../images/images.module';
import { BannersController } from './banners.controller';
import { BannersService } from './banners.service';

@Module({ imports: [ImagesModule], controllers: [BannersController], providers: [BannersService] })
export class BannersModule {}
