import { revisionOf } from '@coached/domain/programs/publish';
import { type Follower, listFollowers, publishProgram } from '@coached/domain/programs/routes';
import type { LiveEvent } from '@coached/domain/sync/live';
import { kindOf } from '@coached/domain/sync/scope';
import { uniqBy } from 'es-toolkit';
import { type ReactNode, useMemo } from 'react';
import { PublishBar } from '../../coaching/assigning/publish-bar.tsx';
import { useAnswer } from '../../sync/use-answer.ts';
import { useCall } from '../../sync/use-call.ts';
import { useBuilder } from './builder.ts';

/** Whether the clients who are on the program have its edits, and the button that sends them. */
export function Publication(): ReactNode {
  const { program, days } = useBuilder();
  const input = { programId: program.id };
  const { data, refetch } = useAnswer(listFollowers, input, { live: movesClient, remember: true });
  const publishing = useCall(publishProgram, refetch);
  const followers = data?.followers;
  const behind = useMemo(() => {
    const revision = followers?.length ? revisionOf(program, days) : undefined;
    return followers?.filter((each) => each.revision !== revision) ?? [];
  }, [followers, program, days]);
  const count = (some: Follower[] = []): number => uniqBy(some, ({ clientId }) => clientId).length;
  return (
    <PublishBar
      clients={count(followers)}
      behind={count(behind)}
      call={publishing}
      onPublish={() => publishing.mutate(input)}
    />
  );
}

function movesClient(event: LiveEvent): boolean {
  return event.type === 'moved' && kindOf(event.scope) === 'client';
}
