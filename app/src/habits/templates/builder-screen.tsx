import type { HabitTemplate } from '@coached/domain/habits/template';
import { accountScope } from '@coached/domain/sync/scope';
import type { ReactNode } from 'react';
import { BuilderActions } from '../../coaching/assigning/builder-actions.tsx';
import { TemplatePublication } from '../../coaching/assigning/template-publication.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useClient } from '../../sync/use-client.ts';
import { WithRow } from '../../sync/with-row.tsx';
import { Card } from '../../ui/card.tsx';
import { useUndo } from '../../ui/undo.tsx';
import { HabitFields } from '../habit-fields.tsx';
import { useTemplateForm } from './use-template-form.ts';

function Builder({ template }: { template: HabitTemplate }): ReactNode {
  const client = useClient();
  const account = accountScope(client.userId);
  const undo = useUndo();
  const control = useTemplateForm(template, undo);
  return (
    <DetailScreen
      title={template.title}
      width="form"
      actions={
        <BuilderActions
          kind="habit"
          template={template}
          undo={undo}
          remove={() =>
            client.command((command) => command.delete(account, 'habitTemplates', template.id))
          }
          restore={() =>
            client.command((command) => command.create(account, 'habitTemplates', template))
          }
        />
      }
    >
      <TemplatePublication kind="habit" templateId={template.id} />
      <Card gap={16}>
        <HabitFields control={control} />
      </Card>
    </DetailScreen>
  );
}

export function HabitBuilderScreen({ templateId }: { templateId: string }): ReactNode {
  return (
    <WithRow own entity="habitTemplates" id={templateId}>
      {(template) => <Builder key={template.id} template={template} />}
    </WithRow>
  );
}
