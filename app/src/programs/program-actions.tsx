import { createProgram } from '@coached/client/programs/editor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../navigation/use-go.ts';
import { useRole } from '../navigation/use-role.ts';
import { useClient } from '../sync/use-client.ts';
import { Button } from '../ui/button.tsx';
import { Row } from '../ui/layout.tsx';
import { useAttempt } from '../ui/use-attempt.ts';
import type { OpenProgram } from './with-program.tsx';

export function ProgramActions({ program, days, isOwn }: OpenProgram): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const attempt = useAttempt();
  const programId = program.id;

  async function edit(): Promise<void> {
    go.to('ProgramEditor', {
      programId: isOwn ? programId : await createProgram(client, program, days),
    });
  }

  if (useRole() === 'client') {
    return (
      <Button
        label={t('programs.start')}
        kind="primary"
        large
        onPress={() => go.to('StartProgram', { programId })}
      />
    );
  }
  return (
    <Row wrap>
      <Button
        label={t(isOwn ? 'app.edit' : 'programs.copyAndEdit')}
        large
        grow
        onPress={() => attempt(edit())}
      />
      <Button
        label={t('programs.assign.action')}
        kind="primary"
        large
        grow
        onPress={() => go.to('Assign', { programId })}
      />
    </Row>
  );
}
