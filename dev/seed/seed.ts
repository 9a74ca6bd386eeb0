import type { INestApplicationContext } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { AccountService } from '../../server/src/account/account.service';
import { AppModule } from '../../server/src/app.module';
import { BannersService } from '../../server/src/banners/banners.service';
import { importCatalogue } from '../../server/src/catalogue/import-catalogue';
import { CollectionService } from '../../server/src/collection/collection.service';
import { CommentsService } from '../../server/src/comments/comments.service';
import type { ServerOptions } from '../../server/src/core.module';
import { Database } from '../../server/src/database/database';
import { FollowsService } from '../../server/src/follows/follows.service';
import { ReportsService } from '../../server/src/reports/reports.service';
import { ReviewsService } from '../../server/src/reviews/reviews.service';
import { TasteTestService } from '../../server/src/taste-test/taste-test.service';
import { User } from '../../server/src/users/entities/user.entity';
import { SHELVES } from '../../shared/enums';
import { buildAnswers } from './build-answers';
import { drawBanner, SAMPLE_BANNERS } from './sample-banners';
import { SAMPLE_MEMBERS, sampleAddress } from './sample-members';
import { SAMPLE_REVIEWS, type SampleComment } from './sample-reviews';
import { STARTER_CATALOGUE } from './starter-catalogue';

type IdsByName = Record<string, string>;

interface Seeding {
  app: INestApplicationContext;
  members: IdsByName;
  perfumes: IdsByName;
}

async function addPerfumes(database: Database): Promise<IdsByName> {
  await importCatalogue(database, STARTER_CATALOGUE, { starter: true });
  const perfumes = await database.rows<{ id: string; name: string }>(
    'SELECT id, name FROM perfumes ORDER BY popularity',
  );
  return Object.fromEntries(perfumes.map(({ id, name }) => [name, id]));
}

async function addMembers(app: INestApplicationContext): Promise<IdsByName> {
  const members: IdsByName = {};
  for (const [nickname, { role = 'member', scores }] of Object.entries(SAMPLE_MEMBERS)) {
    const user = { authSubject: sampleAddress(nickname), role, createdAt: new Date() };
    const { id } = await app.get(Database).orm.save(User, user);
    await app.get(AccountService).setNickname(id, nickname);
    await app.get(TasteTestService).submit(id, buildAnswers(scores));
    members[nickname] = id;
  }
  return members;
}

async function addShelvesAndFollows({ app, members, perfumes }: Seeding) {
  for (const [nickname, { shelves, follows }] of Object.entries(SAMPLE_MEMBERS)) {
    for (const shelf of SHELVES) {
      for (const name of shelves[shelf]) {
        await app.get(CollectionService).shelve(members[nickname], perfumes[name], shelf);
      }
    }
    for (const followee of follows) {
      await app.get(FollowsService).follow(members[nickname], members[followee]);
    }
  }
}

async function addComments(
  seeding: Seeding,
  comments: SampleComment[],
  reviewId: string,
  parentId?: string,
) {
  const { app, members } = seeding;
  for (const { by, text, replies = [], report } of comments) {
    const { id } = await app
      .get(CommentsService)
      .createComment(members[by], { reviewId, parentId, text });
    await addComments(seeding, replies, reviewId, id);
    if (report) {
      await app
        .get(ReportsService)
        .report(members[report.by], { targetType: 'comment', targetId: id, reason: report.reason });
    }
  }
}

async function addReviews(seeding: Seeding) {
  const { app, members, perfumes } = seeding;
  for (const { by, of, comments = [], ...review } of SAMPLE_REVIEWS) {
    const { id } = await app
      .get(ReviewsService)
      .createReview(members[by], { ...review, perfumeId: perfumes[of] });
    await addComments(seeding, comments, id);
  }
}

async function addBanners({ app, members: { moderator } }: Seeding) {
  const banners = app.get(BannersService);
  for (const banner of SAMPLE_BANNERS) {
    const { imageId } = await banners.storeImage(moderator, await drawBanner(banner));
    await banners.create(moderator, {
      title: banner.title,
      filter: banner.filter,
      imageId,
      active: true,
    });
  }
}

/** Seeds a database that has no perfumes, in one transaction, through the server's services. */
export function seedIfEmpty(options: ServerOptions): Promise<void> {
  return options.database.transaction(async tx => {
    await tx.lock('seed');
    if (await tx.first('SELECT id FROM perfumes LIMIT 1')) {
      return;
    }
    await tx.rows('INSERT INTO sample_data_mark DEFAULT VALUES ON CONFLICT DO NOTHING');
    // `app` is never initialised, so it runs no background jobs. Its queries all run in `tx`.
    const database = new Database(tx.orm);
    const app = await NestFactory.create(AppModule.with({ ...options, database }), {
      logger: ['error'],
    });
    const seeding = { app, perfumes: await addPerfumes(database), members: await addMembers(app) };
    await addShelvesAndFollows(seeding);
    await addReviews(seeding);
    await addBanners(seeding);
  });
}
