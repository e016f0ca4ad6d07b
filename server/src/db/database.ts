import { Kysely, Migrator, PostgresDialect, sql, type RawBuilder } from 'kysely';
import pg from 'pg';

import { MIGRATIONS } from './migrations';
import { createPool } from './pool';

export { sql };
export type Sql = RawBuilder<unknown>;

/** Runs queries, on the pool or inside a transaction. Times come back as ISO strings in UTC. */
export interface Db {
  all<Row>(query: Sql): Promise<Row[]>;
  first<Row>(query: Sql): Promise<Row | undefined>;
  one<Row>(query: Sql): Promise<Row>;
  /** The values of a query's only column. */
  column<Value>(query: Sql): Promise<Value[]>;
  /** Resolves to the number of rows changed. */
  run(query: Sql): Promise<number>;
  /** `work` runs again after a deadlock, so it leaves outside effects to `afterCommit`. */
  transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
  afterCommit(effect: () => void): void;
}

export interface Database extends Db {
  url: string;
  /** Applies pending migrations under a lock, so that several processes can start at once. */
  migrate(): Promise<void>;
  close(): Promise<void>;
}

const DEADLOCK = '40P01';
const NO_TIME_LIMIT = 0;
const NOTHING = sql``;

/** A part of a query that is there only for a truthy value. */
export function when<Value>(
  value: Value | null | undefined | false,
  fragment: (value: Value) => Sql,
): Sql {
  return value ? fragment(value) : NOTHING;
}

/** For an update: the value, or the column as it is where the value was left out. */
export function givenOr(value: unknown, column: string): Sql {
  return sql`case when ${value !== undefined} then ${value ?? null} else ${sql.ref(column)} end`;
}

/** A time as a reply gives it, also inside JSON, where PostgreSQL would write it its own way. */
export function asIso(instant: Sql): Sql {
  return sql`to_char(${instant}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Like `db.all`, for many or wide rows: one JSON value takes a third of the time to read. */
export async function allAsJson<Row>(db: Db, query: Sql): Promise<Row[]> {
  const { rows } = await db.one<{ rows: Row[] }>(
    sql`select to_json(array(select found from (${query}) found)) as rows`,
  );
  return rows;
}

/** Transactions that name the same thing run one after another, though it has no row to lock. */
export async function takeTurnsOn(tx: Db, name: string): Promise<void> {
  await tx.run(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

async function outlastDeadlocks<Result>(work: () => Promise<Result>, tries = 3): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK;
    if (isDeadlock && tries > 1) return outlastDeadlocks(work, tries - 1);
    throw error;
  }
}

/** `effects` is given inside a transaction, and collects what must wait for its commit. */
function createDb(kysely: Kysely<unknown>, effects?: (() => void)[]): Db {
  const execute: (query: Sql) => ReturnType<Sql['execute']> = effects
    ? (query) => query.execute(kysely)
    : (query) => outlastDeadlocks(() => query.execute(kysely));

  const db: Db = {
    // V8 comes to make pg's arrays in its old space, where even a dead one keeps its rows alive.
    all: async <Row>(query: Sql) => (await execute(query)).rows.splice(0) as Row[],
    first: async <Row>(query: Sql) => (await db.all<Row>(query))[0],
    async one<Row>(query: Sql) {
      const row = await db.first<Row>(query);
      if (!row) throw new Error('A query that must give a row gave none.');
      return row;
    },
    column: async <Value>(query: Sql) =>
      (await db.all<Record<string, Value>>(query)).flatMap((row) => Object.values(row)),
    run: async (query) => Number((await execute(query)).numAffectedRows ?? 0),
    transaction(work) {
      if (effects) return work(db);
      return outlastDeadlocks(async () => {
        const waiting: (() => void)[] = [];
        const result = await kysely.transaction().execute((tx) => work(createDb(tx, waiting)));
        for (const effect of waiting) effect();
        return result;
      });
    },
    afterCommit(effect) {
      if (effects) effects.push(effect);
      else effect();
    },
  };
  return db;
}

function connect(url: string, connections: number, patienceMs: number): Kysely<unknown> {
  const pool = createPool(url, connections, patienceMs);
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

async function migrate(url: string): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, script]) => [
      name,
      { up: async (tx: Kysely<unknown>) => void (await sql.raw(script).execute(tx)) },
    ]),
  );
  const provider = { getMigrations: async (): Promise<typeof migrations> => migrations };
  const db = connect(url, 1, NO_TIME_LIMIT);
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  await db.destroy();
  if (error) throw error;
}

/** With `patienceMs`, a statement or a pause in a transaction that outlasts it is an outage. */
export function openDatabase(url: string, connections = 10, patienceMs = NO_TIME_LIMIT): Database {
  const kysely = connect(url, connections, patienceMs);
  return { ...createDb(kysely), url, migrate: () => migrate(url), close: () => kysely.destroy() };
}
