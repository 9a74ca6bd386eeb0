import { Module } from '@nestjs/common';
import { PerfumesModule } from '../perfumes/perfumes.module';
import { SearchController } from './search.controller';
import { SearchService } from './search.service';

@Module({ imports: [PerfumesModule], controllers: [SearchController], providers: [SearchService] })
export class SearchModule {}
