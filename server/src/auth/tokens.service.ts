import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { Interval } from '@nestjs/schedule';
import { randomBytes, randomUUID } from 'node:crypto';
import { IsNull, LessThan, MoreThan } from 'typeorm';
import { DAY, HOUR, MINUTE, SECOND } from '../../../shared/durations';
import type { AccessClaims, TokenPair } from '../../../shared/responses/accounts';
import { signInRequired } from '../common/api-error';
import { Clock, shifted } from '../common/clock';
import { sha256 } from '../common/sha256';
import { Database } from '../database/database';
import type { Queries } from '../database/queries';
import type { User } from '../users/entities/user.entity';
import type { Caller } from './access';
import { RefreshToken } from './entities/refresh-token.entity';
import { SignIn } from './entities/sign-in.entity';

const ACCESS_LIFETIME = 15 * MINUTE;
const REFRESH_LIFETIME = 60 * DAY;
/** A used refresh token works this much longer, in case its answer was lost. */
const REUSE_GRACE = MINUTE;

type Holder = Omit<Caller, 'hasNickname'>;

@Injectable()
export class TokensService {
  constructor(
    private readonly database: Database,
    private readonly jwt: JwtService,
    private readonly clock: Clock,
  ) {}

  async startSignIn(tx: Queries, { id, role }: Pick<User, 'id' | 'role'>): Promise<TokenPair> {
    const signInId = randomUUID();
    await tx.orm.insert(SignIn, { id: signInId, userId: id, createdAt: this.clock.now() });
    return this.issue(tx, { id, role, signInId });
  }

  async endSignIn(memberId: string, signInId: string): Promise<void> {
    await this.database.asMember(memberId, tx => tx.orm.delete(SignIn, { id: signInId }));
  }

  /** Asks the database each time, so a sign-out, demotion or deletion holds in every process. */
  async callerOf(accessToken: string): Promise<Caller | undefined> {
    const claims = await this.jwt
      .verifyAsync<AccessClaims>(accessToken, { clockTimestamp: this.nowInSeconds() })
      .catch(() => undefined);
    return (
      claims &&
      this.database.first<Caller>(
        `SELECT u.id, s.id AS "signInId", u.role, u.nickname IS NOT NULL AS "hasNickname"
         FROM sign_ins s JOIN users u ON u.id = s.user_id
         WHERE s.id = $1`,
        [claims.sid],
      )
    );
  }

  async refresh(refreshToken: string): Promise<TokenPair> {
    const tokenHash = sha256(refreshToken);
    const holder = await this.database.first<Holder>(
      `SELECT u.id, s.id AS "signInId", u.role
       FROM refresh_tokens t JOIN sign_ins s ON s.id = t.sign_in_id JOIN users u ON u.id = s.user_id
       WHERE t.token_hash = $1`,
      [tokenHash],
    );
    const tokens =
      holder && (await this.database.asMember(holder.id, tx => this.rotate(tx, holder, tokenHash)));
    if (!tokens) {
      throw signInRequired();
    }
    return tokens;
  }

  @Interval(HOUR)
  async forgetExpired(): Promise<void> {
    const createdAt = LessThan(shifted(this.clock.now(), -REFRESH_LIFETIME));
    await this.database.orm.delete(RefreshToken, { createdAt });
    await this.database.rows(
      'DELETE FROM sign_ins s WHERE NOT EXISTS (SELECT FROM refresh_tokens WHERE sign_in_id = s.id)',
    );
  }

  private async rotate(tx: Queries, holder: Holder, tokenHash: Buffer) {
    const now = this.clock.now();
    const { signInId } = holder;
    const createdAt = MoreThan(shifted(now, -REFRESH_LIFETIME));
    const token = await tx.orm.findOneBy(RefreshToken, { tokenHash, createdAt });
    if (!token) {
      return undefined;
    }
    if (!token.usedAt) {
      // Its siblings from a retry go too, so that a sign-in never forks.
      await tx.orm.update(RefreshToken, { signInId, usedAt: IsNull() }, { usedAt: now });
    } else if (shifted(token.usedAt, REUSE_GRACE) < now) {
      await tx.orm.delete(SignIn, { id: signInId });
      return undefined;
    }
    return this.issue(tx, holder);
  }

  private async issue(tx: Queries, { id, role, signInId }: Holder): Promise<TokenPair> {
    const refreshToken = randomBytes(32).toString('base64url');
    await tx.orm.insert(RefreshToken, {
      tokenHash: sha256(refreshToken),
      signInId,
      createdAt: this.clock.now(),
    });
    const iat = this.nowInSeconds();
    const claims: AccessClaims = {
      sub: id,
      sid: signInId,
      role,
      iat,
      exp: iat + ACCESS_LIFETIME / SECOND,
    };
    return { accessToken: this.jwt.sign(claims), refreshToken };
  }

  private nowInSeconds(): number {
    return Math.floor(this.clock.now().getTime() / SECOND);
  }
}
