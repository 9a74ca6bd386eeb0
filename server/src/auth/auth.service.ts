import { Injectable } from '@nestjs/common';
import type { SignInPayload } from '../../../shared/payloads/accounts';
import type { TokenPair } from '../../../shared/responses/accounts';
import { Clock } from '../common/clock';
import type { Queries } from '../database/queries';
import { User } from '../users/entities/user.entity';
import { MailedCodesService } from './mailed-codes.service';
import { TokensService } from './tokens.service';

@Injectable()
export class AuthService {
  constructor(
    private readonly codes: MailedCodesService,
    private readonly tokens: TokensService,
    private readonly clock: Clock,
  ) {}

  signIn(attempt: SignInPayload): Promise<TokenPair> {
    return this.codes.redeemCode('signIn', attempt, async (tx, member) =>
      this.tokens.startSignIn(tx, member ?? (await this.register(tx, attempt.email))),
    );
  }

  private register(tx: Queries, email: string): Promise<User> {
    return tx.orm.save(User, { authSubject: email, role: 'member', createdAt: this.clock.now() });
  }
}
