import type { TemplateKind } from '@coached/domain/coaching/assignment';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { type Undo, UndoButton } from '../../ui/undo.tsx';
import { useUndoable } from '../../ui/use-attempt.ts';

interface Props {
  kind: TemplateKind;
  template: { id: string; title: string };
  undo: Undo;
  remove: () => Promise<void>;
  restore: () => Promise<void>;
}

/** The header of a habit's or a check-in's builder. */
export function BuilderActions({
  kind,
  template: { id, title },
  undo,
  remove,
  restore,
}: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const undoable = useUndoable();
  return (
    <>
      <IconButton
        label={t('app.delete')}
        icon={Trash}
        onPress={() => undoable(remove().then(go.back), t('app.removed', { name: title }), restore)}
      />
      <UndoButton undo={undo} />
      <Button
        label={t('programs.assign.action')}
        kind="primary"
        onPress={() => go.to('AssignTemplate', { kind, templateId: id })}
      />
    </>
  );
}
