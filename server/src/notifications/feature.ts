import { getWebPushKey, setPushAddress } from '@coached/domain/notifications/routes';
import type { Feature } from '../feature.ts';
import { handle } from '../http/handler.ts';
import { pushAgain, pushMany } from './deliver.ts';
import { vapidKeys } from './web-push.ts';

export const notifications: Feature = {
  tables: { pushAddresses: { holder: { user: ['userId'] } } },
  jobs: [pushMany, pushAgain],
  handlers: [
    handle(getWebPushKey, async (_, { services }) => ({
      key: vapidKeys(services.settings).publicKey,
    })),

    handle(setPushAddress, async (address, { services, session }) => {
      const row = { ...address, sessionId: session.id, userId: session.userId };
      await services.db.transaction().execute(async (db) => {
        await db.deleteFrom('pushAddresses').where('sessionId', '=', session.id).execute();
        // An address belongs to whoever signed in last on its device.
        await db
          .insertInto('pushAddresses')
          .values(row)
          .onConflict((conflict) => conflict.column('to').doUpdateSet(row))
          .execute();
      });
      return {};
    }),
  ],
};
