import { type DynamicModule, Module } from '@nestjs/common';
import { Clock } from './common/clock';
import { Database } from './database/database';
import { MailService } from './mail/mail.service';
import { Mailer } from './mail/mailer';
import { Curator } from './recommendations/curator';
import { Settings } from './settings';

/** What an entry point hands to the server. */
export interface ServerOptions {
  settings: Settings;
  /** Closed when the server closes. */
  database: Database;
  mailer: Mailer;
  clock: Clock;
  curator: Curator;
}

@Module({})
export class CoreModule {
  static with({ settings, database, mailer, clock, curator }: ServerOptions): DynamicModule {
    const providers = [
      { provide: Settings, useValue: settings },
      { provide: Database, useValue: database },
      { provide: Mailer, useValue: mailer },
      { provide: Clock, useValue: clock },
      { provide: Curator, useValue: curator },
      MailService,
    ];
    return { module: CoreModule, global: true, providers, exports: providers };
  }
}
