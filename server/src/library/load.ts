import { library } from '@coached/content/library';
import { entitiesIn } from '@coached/domain/sync/entities';
import { LIBRARY } from '@coached/domain/sync/scope';
import type { Services } from '../services.ts';
import { replaceRows } from '../sync/put.ts';
import { readRows } from '../sync/read.ts';
import { writeScopes } from '../sync/writer.ts';

/** Makes the library scope match the bundled content. Unchanged rows keep their versions. */
export async function loadLibrary(services: Services, content = library): Promise<void> {
  await services.db
    .insertInto('scopes')
    .values({ id: LIBRARY })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await writeScopes(services, [LIBRARY], async (writer) => {
    for (const entity of entitiesIn('library')) {
      const before = await readRows(writer.db, LIBRARY, entity);
      await replaceRows(writer, LIBRARY, entity, { before, after: content[entity] ?? [] });
    }
  });
}
