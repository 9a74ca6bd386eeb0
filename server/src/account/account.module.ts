import { Module } from '@nestjs/common';
import { ImagesModule } from '../images/images.module';
import { AccountController } from './account.controller';
import { AccountService } from './account.service';

@Module({ imports: [ImagesModule], controllers: [AccountController], providers: [AccountService] })
export class AccountModule {}
