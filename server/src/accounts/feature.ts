import type { Feature } from '../feature.ts';
import type { Job } from '../jobs/job.ts';
import { mailEmailChanged } from './change-email.ts';
import { mailCode } from './codes.ts';
import { eraseFiles } from './deletion/erase.ts';
import { deletionHandlers } from './deletion/handlers.ts';
import { handlers } from './handlers.ts';
import { mailPasskeyNotice } from './passkey-notice.ts';
import { mountAssociationFiles } from './relying-party.ts';
import { securityHandlers } from './security-handlers.ts';
import { endSession } from './sessions.ts';

const forgetExpiredSignIns: Job<never> = {
  name: 'forget-expired-sign-ins',
  schedule: '10 * * * *',
  async run(_, services) {
    const { db, clock } = services;
    const lapsed = db
      .selectFrom('sessions')
      .select(['id', 'userId'])
      .where('expiresAt', '<', clock());
    // One at a time, so that their sockets close.
    for (const session of await lapsed.execute()) await endSession(services, session);
    for (const table of ['signInCodes', 'passkeyChallenges'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<', clock()).execute();
    }
  },
};

export const accounts: Feature = {
  handlers: [...handlers, ...securityHandlers, ...deletionHandlers],
  jobs: [mailCode, mailPasskeyNotice, mailEmailChanged, forgetExpiredSignIns, eraseFiles],
  mount: mountAssociationFiles,
  tables: {
    users: { holder: { user: ['id'] } },
    sessions: { holder: { user: ['userId'] } },
    passkeys: { holder: { user: ['userId'] } },
    passkeyChallenges: { holder: { user: ['userId'] } },
    deletedAccounts: { holder: 'nobody' },
    signInCodes: { holder: { email: 'email' } },
  },
};
