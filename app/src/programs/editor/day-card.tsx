import { faultIn } from '@coached/domain/contract/validate';
import type { Prescription } from '@coached/domain/programs/prescription';
import { type ProgramDay, title } from '@coached/domain/programs/program';
import { moveItem, withDay, withoutDay } from '@coached/domain/programs/sheet';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { facts } from '../../strings/facts.ts';
import { useClient } from '../../sync/use-client.ts';
import { Card } from '../../ui/card.tsx';
import { ChoiceField } from '../../ui/chips.tsx';
import { Drag } from '../../ui/drag';
import { Box } from '../../ui/elements';
import { Icon } from '../../ui/icon.tsx';
import { InlineInput } from '../../ui/inline-input.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Menu } from '../../ui/menu.tsx';
import { Caption } from '../../ui/text.tsx';
import { useIsWide } from '../../ui/theme.ts';
import { type ChangeItems, useBuilder, useRevise } from './builder.ts';
import { CopyDayDialog } from './copy-dialogs.tsx';
import { DayDialog } from './day-dialog.tsx';
import { AddBox } from './items/add-box.tsx';
import { ItemRow } from './items/item-row.tsx';
import { PasteDialog } from './items/paste-dialog.tsx';

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 12, paddingTop: 4 },
  head: { marginRight: -10 },
  title: { fontWeight: '700' },
  grip: { marginLeft: -6, paddingTop: 3 },
});

/** An exercise's place, as a drag carries it. */
export function placeOf(day: ProgramDay, item: Prescription): string {
  return `${day.id} ${item.id}`;
}

/** Gives the function that moves the exercise at a place to a position in a day. */
export function useMoveItem(): (place: string, dayId: string, index: number) => void {
  const revise = useRevise();
  const { newId } = useClient();
  return (place, dayId, index) => {
    const [fromId = '', itemId = ''] = place.split(' ');
    revise((sheet) => moveItem(sheet, { dayId: fromId, itemId }, { dayId, index }, newId()));
  };
}

function MoveToDay({ day, item }: { day: ProgramDay; item: Prescription }): ReactNode {
  const { t } = useTranslation();
  const move = useMoveItem();
  const others = useBuilder().days.filter(({ id, week }) => week === day.week && id !== day.id);
  if (others.length === 0) return null;
  const options = others.map((other) => ({
    value: other,
    label: facts(t('programs.day', other), other.title),
  }));
  return (
    <ChoiceField
      label={t('programs.item.moveTo')}
      options={options}
      value={day}
      onChange={(to) => move(placeOf(day, item), to.id, to.items.length)}
    />
  );
}

export function DayCard({ day, isNew }: { day: ProgramDay; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const builder = useBuilder();
  const revise = useRevise();
  const move = useMoveItem();
  const isWide = useIsWide();
  const { id, items } = day;
  const changeItems: ChangeItems = (change) =>
    builder.revise((sheet) => withDay(sheet, id, (current) => ({ items: change(current.items) })));
  return (
    <Card role="group" aria-label={day.title} gap={8} style={styles.card}>
      <Stack gap={0}>
        <Row gap={0} style={styles.head}>
          <Caption grow>
            {facts(
              t('programs.day', day),
              day.videoKey !== null && t('media.kinds.video'),
              day.followAlong && t('programs.guided'),
            )}
          </Caption>
          <Menu
            label={t('app.optionsFor', { name: day.title })}
            title={day.title}
            items={[
              {
                label: t('programs.editor.dayDetails'),
                icon: SlidersHorizontal,
                dialog: (close) => <DayDialog day={day} onClose={close} />,
              },
              {
                label: t('programs.paste.title'),
                icon: ClipboardPaste,
                dialog: (close) => <PasteDialog changeItems={changeItems} onClose={close} />,
              },
              {
                label: t('programs.copy.day'),
                icon: Copy,
                dialog: (close) => <CopyDayDialog day={day} onClose={close} />,
              },
              {
                label: t('programs.editor.removeWorkout'),
                icon: Trash,
                destructive: true,
                onPress: () => revise((sheet) => withoutDay(sheet, id)),
              },
            ]}
          />
        </Row>
        <Box style={{ marginTop: -10 }}>
          <InlineInput
            label={t('programs.editor.workoutName')}
            style={styles.title}
            value={day.title}
            faultOf={(typed) => faultIn(title, typed)}
            onSave={(typed) =>
              builder.revise((sheet) => withDay(sheet, id, () => ({ title: typed.trim() })))
            }
          />
        </Box>
      </Stack>
      {items.map((item, index) => (
        <Box key={item.id}>
          <Drag
            kind="exercise"
            carries={placeOf(day, item)}
            onDrop={(place) => move(place, id, index)}
          >
            <Row gap={2} top>
              {isWide && (
                <Box style={styles.grip}>
                  <Icon glyph={GripVertical} color="outline" size={16} />
                </Box>
              )}
              <Stack grow>
                <ItemRow item={item} items={items} changeItems={changeItems}>
                  <MoveToDay day={day} item={item} />
                </ItemRow>
              </Stack>
            </Row>
          </Drag>
        </Box>
      ))}
      <Drag kind="exercise" onDrop={(place) => move(place, id, items.length)}>
        <AddBox autoFocus={isNew} changeItems={changeItems} />
      </Drag>
    </Card>
  );
}
