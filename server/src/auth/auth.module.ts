import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { createSecretKey } from 'node:crypto';
import { Settings } from '../settings';
import { AccessGuard } from './access.guard';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { MailedCodesService } from './mailed-codes.service';
import { TokensService } from './tokens.service';

@Module({
  imports: [
    JwtModule.registerAsync({
      inject: [Settings],
      // A key object: given text, the library tries to parse it as a public key on every request.
      useFactory: ({ jwtSecret }: Settings) => ({
        secret: createSecretKey(jwtSecret, 'utf8'),
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
  ],
  controllers: [AuthController],
  providers: [
    AuthService,
    MailedCodesService,
    TokensService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [MailedCodesService],
})
export class AuthModule {}
