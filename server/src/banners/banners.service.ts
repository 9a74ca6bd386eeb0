import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { MAX_BANNERS } from '../../../shared/limits';
import type { BannerPayload } from '../../../shared/payloads/admin';
import type { Page } from '../../../shared/responses/common';
import type { Banner, StoredImage } from '../../../shared/responses/perfumes';
import { ApiError, orNotFound } from '../common/api-error';
import { onlyPage } from '../common/paging';
import { Database } from '../database/database';
import type { Queries } from '../database/queries';
import { Image } from '../images/entities/image.entity';
import { lockUnownedImage } from '../images/lock-image';
import { ImagesService } from '../images/images.service';
import { normaliseImage } from '../images/normalise-image';
import { BannerEntity } from './entities/banner.entity';

@Injectable()
export class BannersService {
  constructor(
    private readonly database: Database,
    private readonly images: ImagesService,
  ) {}

  async list(where: { active?: true }): Promise<Page<Banner>> {
    const banners = await this.database.orm.find(BannerEntity, { where, order: { order: 'ASC' } });
    return onlyPage(banners.map(banner => this.withImageUrl(banner)));
  }

  async storeImage(moderatorId: string, upload: Buffer): Promise<StoredImage> {
    const image = { id: randomUUID(), jpeg: await normaliseImage(upload, 'banner') };
    await this.database.asMember(moderatorId, tx => tx.orm.insert(Image, image));
    return this.withImageUrl({ imageId: image.id });
  }

  create(moderatorId: string, payload: BannerPayload): Promise<Banner> {
    return this.change(moderatorId, (tx, banners) => {
      if (banners.length >= MAX_BANNERS) {
        throw new ApiError(
          'conflict',
          `There are ${MAX_BANNERS} banners already. Edit an old one.`,
        );
      }
      return this.saveBanner(tx, { ...payload, id: randomUUID(), order: banners.length + 1 });
    });
  }

  updateBanner(moderatorId: string, id: string, payload: BannerPayload): Promise<Banner> {
    return this.change(moderatorId, (tx, banners) => {
      const stored = orNotFound(
        banners.find(banner => banner.id === id),
        'banner',
      );
      return this.saveBanner(tx, { ...stored, ...payload });
    });
  }

  reorder(moderatorId: string, ids: string[]): Promise<void> {
    return this.change(moderatorId, async (tx, banners) => {
      if (ids.length !== banners.length || banners.some(({ id }) => !ids.includes(id))) {
        throw new ApiError(
          'conflict',
          'Name every banner exactly once. The list may have changed.',
        );
      }
      await tx.rows('UPDATE banners SET position = array_position($1::uuid[], id)', [ids]);
    });
  }

  /** Moderators take turns, so that the order stays 1, 2, 3… */
  private change<Result>(
    moderatorId: string,
    work: (tx: Queries, banners: BannerEntity[]) => Promise<Result>,
  ) {
    return this.database.asMember(moderatorId, async tx => {
      await tx.lock('banners');
      return work(tx, await tx.orm.find(BannerEntity));
    });
  }

  private async saveBanner(tx: Queries, banner: BannerEntity): Promise<Banner> {
    orNotFound(await lockUnownedImage(tx, banner.imageId), 'image');
    await tx.orm.upsert(BannerEntity, banner, ['id']);
    return this.withImageUrl(banner);
  }

  private withImageUrl<Owner extends { imageId: string }>(owner: Owner): Owner & StoredImage {
    return { ...owner, imageUrl: this.images.urlOf(owner.imageId) };
  }
}
