import {
  type DynamicModule,
  type MiddlewareConsumer,
  Module,
  type NestModule,
} from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { json, urlencoded } from 'express';
import { AccountModule } from './account/account.module';
import { AuthModule } from './auth/auth.module';
import { CollectionModule } from './collection/collection.module';
import { limitPerAddress } from './common/address-limit';
import { PayloadPipe } from './common/payload.pipe';
import { CoreModule, type ServerOptions } from './core.module';
import { DeletionModule } from './deletion/deletion.module';
import { PageErrorFilter } from './deletion/web/page-error.filter';
import { PAGE_PATHS } from './deletion/web/page-paths';
import { HealthController } from './health/health.controller';
import { PerfumesModule } from './perfumes/perfumes.module';
import { RecommendationsModule } from './recommendations/recommendations.module';
import { UsersModule } from './users/users.module';
import { FollowsModule } from './follows/follows.module';
import { ReviewsModule } from './reviews/reviews.module';
import { CommentsModule } from './comments/comments.module';
import { ReportsModule } from './reports/reports.module';
import { BannersModule } from './banners/banners.module';
import { SearchModule } from './search/search.module';
import { Settings } from './settings';
import { TasteTestModule } from './taste-test/taste-test.module';
import { SimilarUsersModule } from './similar-users/similar-users.module';

const MAX_JSON_SIZE = '128kb';
const MAX_FORM_SIZE = '4kb';
/** Routes that send or try a mailed code share this part of an address's allowance. */
const CODE_ROUTES = {
  paths: ['auth/code', 'auth/signin', PAGE_PATHS.code, PAGE_PATHS.confirm],
  share: 1 / 20,
};

@Module({
  imports: [
    ScheduleModule.forRoot(),
    AuthModule,
    AccountModule,
    PerfumesModule,
    SearchModule,
    SimilarUsersModule,
    TasteTestModule,
    CollectionModule,
    RecommendationsModule,
    UsersModule,
    FollowsModule,
    ReviewsModule,
    CommentsModule,
    ReportsModule,
    BannersModule,
    DeletionModule,
  ],
  controllers: [HealthController],
  providers: [
    { provide: APP_PIPE, useClass: PayloadPipe },
    { provide: APP_FILTER, useClass: PageErrorFilter },
  ],
})
export class AppModule implements NestModule {
  constructor(private readonly settings: Settings) {}

  static with(options: ServerOptions): DynamicModule {
    return { module: AppModule, imports: [CoreModule.with(options)] };
  }

  configure(consumer: MiddlewareConsumer): void {
    const { rateLimitPerMinute } = this.settings;
    // Before the limits, so that a form that they refuse comes back with what was typed.
    consumer.apply(urlencoded({ limit: MAX_FORM_SIZE })).forRoutes(PAGE_PATHS.start);
    consumer
      .apply(limitPerAddress(rateLimitPerMinute * CODE_ROUTES.share))
      .forRoutes(...CODE_ROUTES.paths);
    consumer
      .apply(limitPerAddress(rateLimitPerMinute), json({ limit: MAX_JSON_SIZE }))
      .forRoutes('/');
  }
}
