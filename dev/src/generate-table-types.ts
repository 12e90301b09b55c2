import { connectDatabase } from '@coached/server/database/connect';
import { migrate } from '@coached/server/database/migrate';
import { execa } from 'execa';
import { createThrowawayDatabase } from './databases.ts';

await using database = await createThrowawayDatabase();
await using connection = connectDatabase(database.url, console);
await migrate(connection.db);
await execa({
  cwd: new URL('../../server', import.meta.url),
  env: { DATABASE_URL: database.url },
  preferLocal: true,
  stdio: 'inherit',
})`kysely-codegen`;
