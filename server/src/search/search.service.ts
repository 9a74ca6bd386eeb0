import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import type { LookupQuery, PerfumeFilter } from '../../../shared/payloads/search';
import type { Page } from '../../../shared/responses/common';
import type { Brand, Note, Perfume } from '../../../shared/responses/perfumes';
import { offsetOf, onlyPage, PAGE_FETCH, toPage } from '../common/paging';
import { Reusable } from '../common/reusable';
import { Database } from '../database/database';
import { PerfumeReader } from '../perfumes/perfume-reader';
import { indexCatalogue } from './index-catalogue';
import type { Criteria, SearchIndex } from './search-index';
import { byFilter, byIds, byText } from './terms';

function findPage<Item>(index: SearchIndex<Item>, criteria: Criteria, page: number) {
  return toPage(index.find(criteria, PAGE_FETCH, offsetOf(page)), page);
}

function lookUp<Item>(index: SearchIndex<Item>, { q, ids = [] }: LookupQuery, page: number) {
  return ids.length > 0
    ? onlyPage(index.find(byIds(ids), ids.length))
    : findPage(index, byText(q), page);
}

/**
 * Searches an index in this process, which stops at the end of the page. PostgreSQL's text and
 * array indexes keep no order, so it would read and sort every match of a short or common word.
 */
@Injectable()
export class SearchService implements OnApplicationBootstrap {
  private readonly index = new Reusable({
    readStamp: () => this.lastCatalogueChange(),
    compute: () => this.database.transaction(indexCatalogue),
  });

  constructor(
    private readonly database: Database,
    private readonly reader: PerfumeReader,
  ) {}

  /** A head start that other routes do not wait for. If it fails, the first search tries again. */
  onApplicationBootstrap(): void {
    this.index.current().catch(() => undefined);
  }

  async perfumes(filter: PerfumeFilter, page: number): Promise<Page<Perfume>> {
    const { perfumeIds } = await this.index.current();
    const { items, nextPage } = findPage(perfumeIds, byFilter(filter), page);
    return { items: await this.reader.byIds(items), nextPage };
  }

  async brands(query: LookupQuery, page: number): Promise<Page<Brand>> {
    return lookUp((await this.index.current()).brands, query, page);
  }

  async notes(query: LookupQuery, page: number): Promise<Page<Note>> {
    return lookUp((await this.index.current()).notes, query, page);
  }

  private async lastCatalogueChange(): Promise<string> {
    const [{ stamp }] = await this.database.rows<{ stamp: string }>(
      "SELECT at::text AS stamp FROM last_changes WHERE subject = 'catalogue'",
    );
    return stamp;
  }
}
