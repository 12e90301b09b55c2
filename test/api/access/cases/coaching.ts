import * as routes from '@coached/domain/coaching/routes';
import { type AccessCase, type Cast, CLIENTS, COACHES, EVERYONE, SIGNED_IN } from '../case.ts';

async function newCode({ anotherCoach }: Cast) {
  const { code } = await anotherCoach.api.call(routes.createInvite, {});
  return { code };
}

export const cases: AccessCase[] = [
  { route: routes.createInvite, allowed: COACHES, input: () => ({}) },
  { route: routes.listInvites, allowed: COACHES, input: () => ({}) },
  { route: routes.previewInvite, allowed: EVERYONE, input: newCode },
  {
    route: routes.acceptInvite,
    allowed: CLIENTS,
    async input(cast) {
      await cast.owner.api.call(routes.endCoachLink, { clientId: cast.owner.userId });
      return newCode(cast);
    },
  },
  { route: routes.getCoach, allowed: SIGNED_IN, input: () => ({}) },
  {
    route: routes.endCoachLink,
    allowed: ['owner', 'coach'],
    input: ({ owner }) => ({ clientId: owner.userId }),
    recasts: true,
  },
];
