import { Body, Controller, Get, HttpCode, HttpStatus, Post, Put } from '@nestjs/common';
import { NicknamePayload } from '../../../shared/payloads/accounts';
import { CallerId } from '../auth/access';
import { AcceptsImage, ImageBytes } from '../images/image-upload';
import { AccountService } from './account.service';

@Controller('me')
export class AccountController {
  constructor(private readonly account: AccountService) {}

  @Get()
  show(@CallerId() memberId: string) {
    return this.account.find(memberId);
  }

  @Put('nickname')
  setNickname(@CallerId() memberId: string, @Body() { nickname }: NicknamePayload) {
    return this.account.setNickname(memberId, nickname);
  }

  @Post('avatar')
  @HttpCode(HttpStatus.OK)
  @AcceptsImage()
  setAvatar(@CallerId() memberId: string, @ImageBytes() upload: Buffer) {
    return this.account.setAvatar(memberId, upload);
  }
}
