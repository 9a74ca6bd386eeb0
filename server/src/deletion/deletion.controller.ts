import { Body, Controller, Delete, Get, Header, HttpStatus, Param, Res } from '@nestjs/common';
import type { Response } from 'express';
import type { Language } from '../../../shared/enums';
import { DeleteAccountPayload } from '../../../shared/payloads/accounts';
import { CallerId, OpenTo } from '../auth/access';
import { orNotFound } from '../common/api-error';
import { RequestLanguage } from '../common/language';
import { DeletionService } from './deletion.service';
import { MemberDataService } from './member-data.service';

@Controller()
export class DeletionController {
  constructor(
    private readonly deletion: DeletionService,
    private readonly memberData: MemberDataService,
  ) {}

  @Get('me/deletion-preview')
  preview(@CallerId() memberId: string) {
    return this.memberData.preview(memberId);
  }

  @Get('me/export')
  @Header('Content-Type', 'application/json')
  export(@CallerId() memberId: string) {
    return this.memberData.export(memberId);
  }

  @Delete('me')
  async delete(
    @CallerId() memberId: string,
    @Body() wishes: DeleteAccountPayload,
    @RequestLanguage() language: Language,
    @Res({ passthrough: true }) response: Response,
  ) {
    const receipt = await this.deletion.delete(memberId, wishes, language);
    response.status(receipt.state === 'pending' ? HttpStatus.ACCEPTED : HttpStatus.OK);
    return receipt;
  }

  @Get('deletions/:receiptKey')
  @OpenTo('anonymous')
  async status(@Param('receiptKey') receiptKey: string) {
    return orNotFound(await this.deletion.status(receiptKey), 'receipt');
  }
}
