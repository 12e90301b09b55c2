import { revisionOf } from '@coached/domain/programs/publish';
import { listFollowers, publishProgram } from '@coached/domain/programs/routes';
import type { LiveEvent } from '@coached/domain/sync/live';
import { kindOf } from '@coached/domain/sync/scope';
import { uniqBy } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswer } from '../../sync/use-answer.ts';
import { useCall } from '../../sync/use-call.ts';
import { Button } from '../../ui/button.tsx';
import { ErrorBanner } from '../../ui/failure.tsx';
import { Row } from '../../ui/layout.tsx';
import { Pill } from '../../ui/pill.tsx';
import { useBuilder } from './builder.ts';

/** Whether the clients who are on the program have its edits, and the button that sends them. */
export function Publication(): ReactNode {
  const { t } = useTranslation();
  const { program, days } = useBuilder();
  const input = { programId: program.id };
  const { data, refetch } = useAnswer(listFollowers, input, { live: movesClient, remember: true });
  const publishing = useCall(publishProgram, refetch);
  const followers = data?.followers;
  const behind = useMemo(() => {
    const revision = followers?.length ? revisionOf(program, days) : undefined;
    return followers?.filter((each) => each.revision !== revision) ?? [];
  }, [followers, program, days]);
  if (!followers?.length) return null;

  const count = uniqBy(behind.length > 0 ? behind : followers, ({ clientId }) => clientId).length;
  if (behind.length === 0)
    return (
      <Row>
        <Pill tone="accent" icon={Check} label={t('programs.publish.current', { count })} />
      </Row>
    );
  return (
    <>
      <Row wrap>
        <Pill tone="gold" icon={Pencil} label={t('programs.publish.draft')} />
        <Button
          label={t('programs.publish.to', { count })}
          kind="primary"
          busy={publishing.isPending}
          onPress={() => publishing.mutate(input)}
        />
      </Row>
      <ErrorBanner error={publishing.error} />
    </>
  );
}

function movesClient(event: LiveEvent): boolean {
  return event.type === 'moved' && kindOf(event.scope) === 'client';
}
