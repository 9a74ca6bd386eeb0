import type { INestApplicationContext } from '@nestjs/common';
import { join } from 'node:path';
import { AccountService } from '../../server/src/account/account.service';
import { BannersService } from '../../server/src/banners/banners.service';
import { importCatalogue } from '../../server/src/catalogue/import-catalogue';
import { CollectionService } from '../../server/src/collection/collection.service';
import { CommentsService } from '../../server/src/comments/comments.service';
import { Database } from '../../server/src/database/database';
import { FollowsService } from '../../server/src/follows/follows.service';
import { ReportsService } from '../../server/src/reports/reports.service';
import { ReviewsService } from '../../server/src/reviews/reviews.service';
import { TasteTestService } from '../../server/src/taste-test/taste-test.service';
import { User } from '../../server/src/users/entities/user.entity';
import { type Choice, SHELVES } from '../../shared/enums';
import { MAX_AXIS_SCORE } from '../../shared/taste';
import { drawBanner, SAMPLE_BANNERS } from './sample-banners';
import { SAMPLE_MEMBERS, sampleAddress } from './sample-members';
import { SAMPLE_REVIEWS, type SampleComment } from './sample-reviews';

type IdsByName = Record<string, string>;

interface Seeding {
  app: INestApplicationContext;
  members: IdsByName;
  perfumes: IdsByName;
}

const answersScoring = (scores: number[]): Choice[] =>
  Array.from({ length: MAX_AXIS_SCORE }).flatMap((_, round) =>
    scores.map(score => (score > round ? 'B' : 'A')),
  );

async function addPerfumes(database: Database): Promise<IdsByName> {
  await importCatalogue(database, join(__dirname, 'starter-catalogue.csv'), { starter: true });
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
    await app.get(TasteTestService).submit(id, answersScoring(scores));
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
    const { id } = await app.get(CommentsService).create(members[by], { reviewId, parentId, text });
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
      .create(members[by], { ...review, perfumeId: perfumes[of] });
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

/** Fills an empty database through the server's own services. */
export async function seed(app: INestApplicationContext): Promise<void> {
  const database = app.get(Database);
  // First, so that the production entry also refuses a half-seeded database.
  await database.rows('INSERT INTO sample_data_mark DEFAULT VALUES ON CONFLICT DO NOTHING');
  const seeding = { app, perfumes: await addPerfumes(database), members: await addMembers(app) };
  await addShelvesAndFollows(seeding);
  await addReviews(seeding);
  await addBanners(seeding);
}
