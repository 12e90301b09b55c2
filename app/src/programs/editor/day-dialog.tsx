import { description, type ProgramDay } from '@coached/domain/programs/program';
import { moveDay, type Slot, withDay } from '@coached/domain/programs/sheet';
import { pick } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VideoField } from '../../media/video-field.tsx';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { SavedText } from '../../ui/saved-text.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { useBuilder, useRevise } from './builder.ts';
import { SlotFields } from './slot-fields.tsx';

export function DayDialog({ day, onClose }: { day: ProgramDay; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const revise = useRevise();
  const [slot, setSlot] = useState<Slot>(pick(day, ['week', 'day']));
  const edit = (fields: Partial<ProgramDay>): void =>
    revise((sheet) => withDay(sheet, day.id, () => fields));
  // The day moves once, at the end, or it would swap places with each one that was tried.
  function finish(): void {
    revise((sheet) => moveDay(sheet, day.id, slot));
    onClose();
  }
  return (
    <Dialog
      title={day.title}
      onClose={finish}
      actions={<Button label={t('app.done')} kind="primary" grow onPress={finish} />}
    >
      <SavedText
        label={t('programs.editor.notes')}
        multiline
        schema={description}
        value={day.notes}
        onSave={(notes) => edit({ notes })}
      />
      <SwitchRow
        label={t('programs.guided')}
        hint={t('programs.editor.followAlongHint')}
        value={day.followAlong}
        onChange={(followAlong) => edit({ followAlong })}
      />
      <VideoField
        label={t('programs.editor.video')}
        value={day.videoKey}
        onChange={(videoKey) => edit({ videoKey })}
      />
      <SlotFields weeks={useBuilder().program.weeks} slot={slot} onChange={setSlot} />
    </Dialog>
  );
}
