import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

import { SECOND_MS } from '@kapitaso/contract/limits';

/** The database could not be reached, or went away: the same request may work in a moment. */
export class DatabaseUnavailable extends Error {
  override name = 'DatabaseUnavailable';
}

// Connection failures, too many connections, shutdowns, and a database closed to connections.
const OUTAGE_STATES = /^(08|53300|57P|55000)/;

function rethrow(error: NodeJS.ErrnoException): never {
  if (error instanceof pg.DatabaseError && !OUTAGE_STATES.test(error.code ?? '')) throw error;
  throw new DatabaseUnavailable(error.message || error.code, { cause: error });
}

/** "2027-01-08 21:39:53.1+00" becomes "2027-01-08T21:39:53.100Z", at a tenth of a Date's cost. */
function toIsoInstant(text: string): string {
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0')}Z`;
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toIsoInstant);
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);

const statementNames = new Map<string, string>();

function nameStatement(text: string): string {
  const name = statementNames.get(text) ?? `s${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

/**
 * A pool that prepares each statement once for each connection. Pass a list as one array
 * parameter, so that the number of different statements stays small.
 */
export function createPool(url: string, connections: number): PostgresPool {
  const pool = new pg.Pool({
    connectionString: url,
    max: connections,
    connectionTimeoutMillis: 10 * SECOND_MS,
    keepAlive: true,
    types,
  });
  // A broken connection fails its own query and is replaced; unheard, it would end the process.
  const leaveToTheQuery = (): void => undefined;
  pool.on('error', leaveToTheQuery).on('connect', (client) => client.on('error', leaveToTheQuery));

  return {
    async connect() {
      const client = await pool.connect().catch(rethrow);
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client
          .query(values.length > 0 ? { name: nameStatement(text), text, values } : { text })
          .catch(rethrow);
      return {
        query: query as unknown as PostgresPoolClient['query'],
        release: (destroy) => client.release(destroy),
      };
    },
    end: () => pool.end(),
  };
}
