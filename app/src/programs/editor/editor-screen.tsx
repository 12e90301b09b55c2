import { reviseProgram } from '@coached/client/programs/editor';
import { noAccess } from '@coached/domain/contract/problem';
import { MAX_WEEKS, weeksOf } from '@coached/domain/programs/program';
import { type Sheet, withDetails } from '@coached/domain/programs/sheet';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DeadEnd } from '../../navigation/dead-end.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { useClient } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { List } from '../../ui/list.tsx';
import { useIsWide } from '../../ui/theme.ts';
import { UndoButton, useUndo } from '../../ui/undo.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { WithProgram } from '../with-program.tsx';
import { type Builder, BuilderContext } from './builder.ts';
import { EditorWeek } from './editor-week.tsx';
import { ProgramMenu } from './program-menu.tsx';
import { Publication } from './publication.tsx';

function Editor({ program, days }: Sheet): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const attempt = useAttempt();
  const undo = useUndo();
  const { remember } = undo;
  const builder = useMemo(
    (): Builder => ({
      program,
      days,
      revise: (change) => reviseProgram(client, program.id, change).then(remember),
    }),
    [client, program, days, remember],
  );
  const addWeek = (): void =>
    attempt(builder.revise((sheet) => withDetails(sheet, { weeks: sheet.program.weeks + 1 })));

  return (
    <BuilderContext value={builder}>
      <DetailScreen
        title={program.title}
        subtitle={facts(
          t('programs.weeks', { count: program.weeks }),
          t(program.archived ? 'programs.archived' : 'programs.editor.savesItself'),
        )}
        width="full"
        fill
        toolbar={<Publication />}
        actions={
          <Row gap={4}>
            <UndoButton undo={undo} />
            <Button
              label={t('programs.assign.action')}
              kind="primary"
              icon={UserPlus}
              iconOnly={!useIsWide()}
              onPress={() => go.to('Assign', { programId: program.id })}
            />
            <ProgramMenu />
          </Row>
        }
      >
        <List
          spaced
          items={weeksOf(program, days)}
          firstScreenItems={2}
          renderItem={(week) => <EditorWeek {...week} />}
          empty={null}
          footer={
            program.weeks < MAX_WEEKS && (
              <Button
                label={t('programs.editor.addWeek')}
                kind="plain"
                icon={Plus}
                onPress={addWeek}
              />
            )
          }
        />
      </DetailScreen>
    </BuilderContext>
  );
}

export function EditorScreen({ programId }: { programId: string }): ReactNode {
  return (
    <WithProgram programId={programId}>
      {({ isOwn, ...sheet }) =>
        isOwn ? <Editor key={programId} {...sheet} /> : <DeadEnd problem={noAccess} />
      }
    </WithProgram>
  );
}
