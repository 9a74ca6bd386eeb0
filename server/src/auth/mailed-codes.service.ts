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

type AddressWork<Result> = (tx: Queries, member: User | null) => Promise<Result>;

/** Proves that somebody reads an address's mail. */
@Injectable()
export class MailedCodesService {
  constructor(
    private readonly database: Database,
    private readonly mail: MailService,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async sendCode(purpose: CodePurpose, email: string, language: Language): Promise<void> {
    const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
    const id = randomUUID();
    const addressHash = sha256(email);
    await this.runWithAddressLock(email, async tx => {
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

  /** Consumes the code and runs `work` in the same transaction. */
  async redeemCode<Result>(
    purpose: CodePurpose,
    attempt: SignInPayload,
    work: AddressWork<Result>,
  ): Promise<Result> {
    const outcome = await this.runWithAddressLock(attempt.email, async (tx, member) => {
      const isValid = await this.tryCode(tx, purpose, attempt);
      return isValid ? { result: await work(tx, member) } : undefined;
    });
    // Thrown after the commit, so that the failed attempt stays counted.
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

  /**
   * Runs `work` in a transaction that locks `email` and its member's row. If the member is erased
   * during the wait for that lock, skips `work`, which would store the email's hash again.
   */
  private runWithAddressLock<Result>(
    email: string,
    work: AddressWork<Result>,
  ): Promise<Result | undefined> {
    return this.database.transaction(async tx => {
      const where = { authSubject: email };
      const hadAccount = await tx.orm.existsBy(User, where);
      await tx.lock(`address ${email}`);
      const member = await tx.orm.findOne(User, { where, lock: { mode: 'for_no_key_update' } });
      return hadAccount && !member ? undefined : work(tx, member);
    });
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
