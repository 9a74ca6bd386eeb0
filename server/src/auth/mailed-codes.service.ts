import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { LessThan, MoreThan } from 'typeorm';
import { MINUTE } from '../../../shared/durations';
import type { Language } from '../../../shared/enums';
import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES } from '../../../shared/limits';
import type { SignInPayload } from '../../../shared/payloads/accounts';
import { ApiError } from '../common/api-error';
import { Clock, shifted } from '../common/clock';
import { enforceLimit, type RollingLimit } from '../common/rolling-limit';
import { sha256 } from '../common/sha256';
import { Database } from '../database/database';
import type { Queries } from '../database/queries';
import { MailService } from '../mail/mail.service';
import { Settings } from '../settings';
import { User } from '../users/entities/user.entity';
import { codeMail, type CodePurpose } from './code-mail';
import { MailedCode, WrongCodeTry } from './entities/mailed-code.entity';

const PER_ADDRESS = { count: 5, window: 15 * MINUTE, code: 'rate_limited' } as const;
const MAIL_LIMIT: RollingLimit = { ...PER_ADDRESS, message: 'Too many codes were asked for.' };
const TRY_LIMIT: RollingLimit = { ...PER_ADDRESS, message: 'Too many wrong codes were tried.' };

/** Proves that somebody reads an address's mail. */
@Injectable()
export class MailedCodesService {
  constructor(
    private readonly database: Database,
    private readonly mail: MailService,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async send(purpose: CodePurpose, email: string, language: Language): Promise<void> {
    const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
    const id = randomUUID();
    const addressHash = sha256(email);
    await this.database.transaction(async tx => {
      await tx.lock(`address ${email}`);
      const createdAt = this.clock.now();
      enforceLimit(MAIL_LIMIT, await tx.orm.findBy(MailedCode, { addressHash }), createdAt);
      const codeHash = this.hashCode(purpose, { email, code });
      await tx.orm.insert(MailedCode, { id, addressHash, codeHash, createdAt });
    });

    if (!(await this.mail.trySend({ to: email, ...codeMail(purpose, code, language) }))) {
      await this.database.orm.delete(MailedCode, { id });
      throw new ApiError('mail_unavailable', 'We can’t send email right now. Try again shortly.');
    }
  }

  /** Uses the code up and, in the same transaction, runs `work` with the address's locked member. */
  async redeem<Result>(
    purpose: CodePurpose,
    attempt: SignInPayload,
    work: (tx: Queries, member: User | null) => Promise<Result>,
  ): Promise<Result> {
    const outcome = await this.database.transaction(async tx => {
      await tx.lock(`address ${attempt.email}`);
      // Before the code is read: a deletion that we wait for here takes the code with it.
      const member = await tx.orm.findOne(User, {
        where: { authSubject: attempt.email },
        lock: { mode: 'for_no_key_update' },
      });
      return (await this.tryCode(tx, purpose, attempt)) && { result: await work(tx, member) };
    });
    // Thrown after the commit, so that the wrong try stays counted.
    if (!outcome) {
      throw new ApiError('wrong_code', 'This code is wrong or has expired.');
    }
    return outcome.result;
  }

  @Interval(MINUTE)
  async forgetExpired(): Promise<void> {
    const createdAt = LessThan(shifted(this.clock.now(), -PER_ADDRESS.window));
    await this.database.orm.delete(MailedCode, { createdAt });
    await this.database.orm.delete(WrongCodeTry, { createdAt });
  }

  private async tryCode(tx: Queries, purpose: CodePurpose, attempt: SignInPayload) {
    const now = this.clock.now();
    const addressHash = sha256(attempt.email);
    enforceLimit(TRY_LIMIT, await tx.orm.findBy(WrongCodeTry, { addressHash }), now);
    const live = {
      addressHash,
      codeHash: this.hashCode(purpose, attempt),
      used: false,
      createdAt: MoreThan(shifted(now, -SIGN_IN_CODE_MINUTES * MINUTE)),
    };
    const { affected } = await tx.orm.update(MailedCode, live, { used: true });
    if (!affected) {
      await tx.orm.insert(WrongCodeTry, { addressHash, createdAt: now });
    }
    return Boolean(affected);
  }

  // Keyed, because a plain hash of six digits is undone in an instant.
  private hashCode(purpose: CodePurpose, { email, code }: SignInPayload): Buffer {
    return createHmac('sha256', this.settings.jwtSecret)
      .update(`${purpose} ${email} ${code}`)
      .digest();
  }
}
