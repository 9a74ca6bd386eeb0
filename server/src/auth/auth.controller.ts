import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import type { Language } from '../../../shared/enums';
import {
  CodeRequestPayload,
  RefreshPayload,
  SignInPayload,
} from '../../../shared/payloads/accounts';
import { RequestLanguage } from '../common/language';
import { CallerId, OpenTo, SignInId } from './access';
import { AuthService } from './auth.service';
import { MailedCodesService } from './mailed-codes.service';
import { TokensService } from './tokens.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly codes: MailedCodesService,
    private readonly tokens: TokensService,
  ) {}

  @Post('code')
  @OpenTo('anonymous')
  @HttpCode(HttpStatus.NO_CONTENT)
  sendCode(@Body() { email }: CodeRequestPayload, @RequestLanguage() language: Language) {
    return this.codes.sendCode('signIn', email, language);
  }

  @Post('signin')
  @OpenTo('anonymous')
  @HttpCode(HttpStatus.OK)
  signIn(@Body() attempt: SignInPayload) {
    return this.auth.signIn(attempt);
  }

  @Post('refresh')
  @OpenTo('anonymous')
  @HttpCode(HttpStatus.OK)
  refresh(@Body() { refreshToken }: RefreshPayload) {
    return this.tokens.refresh(refreshToken);
  }

  @Post('signout')
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@CallerId() memberId: string, @SignInId() signInId: string) {
    return this.tokens.endSignIn(memberId, signInId);
  }
}
