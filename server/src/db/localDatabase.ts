import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];

/** The database that `psql kapitaso` opens: by the local socket or on localhost, as the OS user. */
export function localDatabaseUrl(env: NodeJS.ProcessEnv): string {
  const { PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = env;
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const host = encodeURIComponent(PGHOST ?? socket ?? 'localhost');
  return `postgres://${encodeURIComponent(PGUSER)}@${host}:${PGPORT}/kapitaso`;
}
