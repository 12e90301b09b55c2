import type { Feature } from '../feature.ts';
import type { Job } from '../jobs/job.ts';
import { mailEmailChanged } from './change-email.ts';
import { mailCode } from './codes.ts';
import { eraseFiles } from './deletion/erase.ts';
import { deletionHandlers } from './deletion/handlers.ts';
import { handlers } from './handlers.ts';
import { mountAssociationFiles } from './relying-party.ts';
import { securityHandlers } from './security-handlers.ts';

const forgetExpiredSignIns: Job<never> = {
  name: 'forget-expired-sign-ins',
  schedule: '10 * * * *',
  async run(_, { db, clock }) {
    for (const table of ['sessions', 'signInCodes', 'passkeyChallenges'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<', clock()).execute();
    }
  },
};

export const accounts: Feature = {
  handlers: [...handlers, ...securityHandlers, ...deletionHandlers],
  jobs: [mailCode, mailEmailChanged, forgetExpiredSignIns, eraseFiles],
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
