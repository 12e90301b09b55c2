import { openSqliteStorage } from '@coached/client/storage/sqlite';
import type { Storage } from '@coached/client/storage/storage';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export async function openStorage(userId: string): Promise<Storage> {
  const name = `coached-${userId}.db`;
  const db = await openDatabaseAsync(name, { useNewConnection: true });
  return openSqliteStorage({
    run: (statement, values = []) => db.getAllAsync(statement, values),
    isInTransaction: () => db.isInTransactionAsync(),
    close: () => db.closeAsync(),
    delete: () => deleteDatabaseAsync(name),
  });
}
