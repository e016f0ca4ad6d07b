import { emailField } from '@kapitaso/contract/accounts';

import { upsertModerator } from './accounts/queries';
import { openDatabase, type Db } from './db/database';
import { localDatabaseUrl } from './db/localDatabase';
import { importBoundaries } from './places/importBoundaries';
import { blame, exitWith, readSettings, settingsSchema, SetupError } from './settings';

interface Command {
  argument: string;
  run(db: Db, argument: string): Promise<void>;
}

const COMMANDS = new Map<string, Command>([
  ['add-moderator', { argument: 'EMAIL', run: addModerator }],
  [
    'import-boundaries',
    { argument: 'FILE', run: (db, file) => importBoundaries(db, file, console.log) },
  ],
]);

async function addModerator(db: Db, typed: string): Promise<void> {
  const { data: email } = emailField.safeParse(typed);
  if (!email) throw new SetupError(`"${typed}" is not an e-mail address.`);
  await upsertModerator(db, email, new Date());
  console.log(`${email} is a moderator. They sign in with that address, as anyone does.`);
}

function chooseDatabaseUrl(): string {
  const schema = settingsSchema.pick({ DATABASE_URL: true }).partial();
  const { DATABASE_URL } = readSettings(schema, process.env);
  if (!DATABASE_URL) console.log('DATABASE_URL is not set: using the local database "kapitaso".');
  return DATABASE_URL ?? localDatabaseUrl(process.env);
}

async function main([name = '', argument]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (!command || !argument) {
    const usage = [...COMMANDS].map(([key, each]) => `  npm run admin -- ${key} ${each.argument}`);
    throw new SetupError(['Usage:', ...usage].join('\n'));
  }

  const database = openDatabase(chooseDatabaseUrl());
  try {
    await database.migrate().catch(blame('DATABASE_URL'));
    await command.run(database, argument);
  } finally {
    await database.close();
  }
}

main(process.argv.slice(2)).catch(exitWith);
