import { programEditor } from '@coached/client/programs/editor';
import { noAccess } from '@coached/domain/contract/problem';
import {
  MAX_WEEKS,
  nextFreeDay,
  type ProgramWeek,
  weeksOf,
} from '@coached/domain/programs/program';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeadEnd } from '../../navigation/dead-end.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { useClient } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { List } from '../../ui/list.tsx';
import { useIsWide } from '../../ui/theme.ts';
import { useAttempt } from '../../ui/use-attempt.ts';
import { type OpenProgram, WithProgram } from '../with-program.tsx';
import { DayDialog } from './day-dialog.tsx';
import { DetailsDialog } from './details-dialog.tsx';
import { EditorWeek } from './editor-week.tsx';

function Editor({ program, days }: OpenProgram): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const attempt = useAttempt();
  const editor = programEditor(useClient(), program.id);
  const [openId, setOpenId] = useState<string>();
  const openDay = days.find(({ id }) => id === openId);
  const close = (): void => setOpenId(undefined);

  function addWorkout({ week, days: taken }: ProgramWeek): void {
    const title = t('programs.editor.workoutNumber', { number: taken.length + 1 });
    attempt(
      editor
        .addDay({ week, day: nextFreeDay(taken), title, notes: '', followAlong: false, items: [] })
        .then(setOpenId),
    );
  }

  return (
    <DetailScreen
      title={program.title}
      subtitle={facts(
        t('programs.weeks', { count: program.weeks }),
        t('programs.editor.savesItself'),
      )}
      width="full"
      fill
      actions={
        <>
          <Button
            label={t('programs.editor.details')}
            icon={SlidersHorizontal}
            iconOnly={!useIsWide()}
            onPress={() => setOpenId(program.id)}
          />
          <Button
            label={t('programs.assign.action')}
            kind="primary"
            onPress={() => go.to('Assign', { programId: program.id })}
          />
        </>
      }
    >
      <List
        spaced
        items={weeksOf(program, days)}
        renderItem={(week) => (
          <EditorWeek
            {...week}
            weeks={program.weeks}
            editor={editor}
            onOpen={setOpenId}
            onAdd={() => addWorkout(week)}
          />
        )}
        empty={null}
        footer={
          program.weeks < MAX_WEEKS && (
            <Button
              label={t('programs.editor.addWeek')}
              icon={Plus}
              onPress={() => attempt(editor.appendWeek([]))}
            />
          )
        }
      />
      {openId === program.id && <DetailsDialog program={program} editor={editor} onClose={close} />}
      {openDay && <DayDialog key={openDay.id} day={openDay} editor={editor} onClose={close} />}
    </DetailScreen>
  );
}

export function EditorScreen({ programId }: { programId: string }): ReactNode {
  return (
    <WithProgram programId={programId}>
      {(open) => (open.isOwn ? <Editor {...open} /> : <DeadEnd problem={noAccess} />)}
    </WithProgram>
  );
}
