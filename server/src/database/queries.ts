import type { PoolClient, QueryResultRow } from 'pg';
import type { EntityManager } from 'typeorm';

const statementNames = new Map<string, string>();

function nameOf(sql: string): string {
  const name = statementNames.get(sql) ?? `statement_${statementNames.size}`;
  statementNames.set(sql, name);
  return name;
}

/** The pool, or one transaction: entities through `orm`, and SQL through `rows` and `first`. */
export class Queries {
  constructor(readonly orm: EntityManager) {}

  /** Runs a prepared statement, since planning our joins takes longer than running them. */
  async rows<Row extends QueryResultRow>(sql: string, values: unknown[] = []): Promise<Row[]> {
    const runner = this.orm.queryRunner ?? this.orm.dataSource.createQueryRunner();
    try {
      const connection: PoolClient = await runner.connect();
      return (await connection.query<Row>({ name: nameOf(sql), text: sql, values })).rows;
    } finally {
      if (runner !== this.orm.queryRunner) {
        await runner.release();
      }
    }
  }

  async first<Row extends QueryResultRow>(
    sql: string,
    values?: unknown[],
  ): Promise<Row | undefined> {
    return (await this.rows<Row>(sql, values))[0];
  }

  /** Waits for a named lock, shared by all processes, and holds it until the transaction ends. */
  async lock(name: string): Promise<void> {
    await this.rows('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
  }
}
