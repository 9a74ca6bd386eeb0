import {
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Res,
} from '@nestjs/common';
import type { Response } from 'express';
import { OpenTo } from '../../auth/access';
import { MailedCodesService } from '../../auth/mailed-codes.service';
import { orNotFound } from '../../common/api-error';
import { Settings } from '../../settings';
import { DeletionService } from '../deletion.service';
import { codePage, donePage, emailPage } from './form-pages';
import { CodeForm, ConfirmForm } from './form-payloads';
import { PAGE_ASSETS } from './page-assets';
import { PageFrame } from './page-frame';
import { PAGE_PATHS } from './page-paths';
import { receiptPage } from './receipt-page';

@Controller()
@OpenTo('anonymous')
export class PagesController {
  constructor(
    private readonly codes: MailedCodesService,
    private readonly deletion: DeletionService,
    private readonly settings: Settings,
  ) {}

  @Get(PAGE_PATHS.start)
  start(@Res() response: Response) {
    const frame = new PageFrame(response, this.settings);
    frame.send(emailPage(frame, {}));
  }

  @Post(PAGE_PATHS.code)
  @HttpCode(HttpStatus.OK)
  async sendCode(@Body() form: CodeForm, @Res() response: Response) {
    const frame = new PageFrame(response, this.settings);
    await this.codes.sendCode('deletion', form.email, frame.language);
    frame.send(codePage(frame, form));
  }

  @Post(PAGE_PATHS.confirm)
  @HttpCode(HttpStatus.OK)
  async confirm(@Body() form: ConfirmForm, @Res() response: Response) {
    const frame = new PageFrame(response, this.settings);
    const member = await this.codes.redeemCode('deletion', form, async (_tx, found) => found);
    if (member) {
      await this.deletion.delete(member.id, form, frame.language);
    }
    frame.send(donePage(frame, form));
  }

  @Get(PAGE_PATHS.receipt(':receiptKey'))
  @Header('X-Robots-Tag', 'noindex')
  async receipt(@Param('receiptKey') receiptKey: string, @Res() response: Response) {
    const frame = new PageFrame(response, this.settings);
    frame.send(receiptPage(frame, orNotFound(await this.deletion.status(receiptKey), 'receipt')));
  }

  @Get(PAGE_PATHS.asset(':file'))
  @Header('Cache-Control', 'public, max-age=3600')
  asset(@Param('file') file: string, @Res() response: Response) {
    // Otherwise a server installed under a folder such as ~/.local would send nothing.
    response.sendFile(orNotFound(PAGE_ASSETS.get(file), 'file'), { dotfiles: 'allow' });
  }
}
