import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { nicknameKey } from '../../../shared/nickname';
import type { Account } from '../../../shared/responses/accounts';
import { ApiError, signInRequired } from '../common/api-error';
import { Database } from '../database/database';
import { onDuplicate } from '../database/database-errors';
import type { Queries } from '../database/queries';
import { Image } from '../images/entities/image.entity';
import { ImagesService } from '../images/images.service';
import { normaliseImage } from '../images/normalise-image';
import { User } from '../users/entities/user.entity';
import { storedTestResult } from '../users/test-result';

@Injectable()
export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly images: ImagesService,
  ) {}

  async find(id: string, queries: Queries = this.database): Promise<Account> {
    const user = await queries.orm.findOneBy(User, { id });
    if (!user?.authSubject) {
      throw signInRequired();
    }
    return {
      id,
      email: user.authSubject,
      nickname: user.nickname,
      avatarUrl: user.avatarId && this.images.urlOf(user.avatarId),
      role: user.role,
      createdAt: user.createdAt.toISOString(),
      ...storedTestResult(user.axisScores),
    };
  }

  setNickname(id: string, nickname: string): Promise<Account> {
    return this.database.asMember(id, async tx => {
      await tx.orm
        .update(User, { id }, { nickname, nicknameKey: nicknameKey(nickname) })
        .catch(onDuplicate(() => new ApiError('nickname_taken', 'This nickname is taken.')));
      return this.find(id, tx);
    });
  }

  async setAvatar(id: string, upload: Buffer): Promise<Account> {
    const avatar = { id: randomUUID(), ownerId: id, jpeg: await normaliseImage(upload, 'avatar') };
    return this.database.asMember(id, async tx => {
      await tx.orm.delete(Image, { ownerId: id });
      await tx.orm.insert(Image, avatar);
      await tx.orm.update(User, { id }, { avatarId: avatar.id });
      return this.find(id, tx);
    });
  }
}
