import type { ProgramEditor } from '@coached/client/programs/editor';
import { MAX_WEEKS, type ProgramWeek } from '@coached/domain/programs/program';
import { LIBRARY } from '@coached/domain/sync/scope';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { makeStyles, RADIUS, useIsWide } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useAttempt, useUndoable } from '../../ui/use-attempt.ts';
import { ItemLines } from '../item-lines.tsx';

const useStyles = makeStyles((colors) => ({
  days: { alignItems: 'stretch' },
  day: { width: '100%', borderRadius: RADIUS.card },
  tile: { width: 240 },
  card: { flexGrow: 1 },
  add: {
    minHeight: 56,
    flexDirection: 'row',
    gap: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));

interface Props extends ProgramWeek {
  weeks: number;
  editor: ProgramEditor;
  onOpen: (dayId: string) => void;
  onAdd: () => void;
}

export function EditorWeek({ week, weeks, days, editor, onOpen, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const attempt = useAttempt();
  const undoable = useUndoable();
  const size = [styles.day, useIsWide() && styles.tile];
  const name = t('programs.week', { week });
  const remove = (): void =>
    undoable(editor.removeLastWeek(), t('app.removed', { name }), () => editor.appendWeek(days));
  return (
    <Stack role="group" aria-label={name} gap={4}>
      <Row gap={0}>
        <Text variant="strong" level={2} grow>
          {name}
        </Text>
        {weeks < MAX_WEEKS && (
          <Button
            label={t('programs.editor.copyWeek', { week: weeks + 1 })}
            kind="quiet"
            icon={Copy}
            onPress={() => attempt(editor.appendWeek(days))}
          />
        )}
        {week === weeks && week > 1 && (
          <IconButton label={t('app.remove', { name })} icon={Trash} onPress={remove} />
        )}
      </Row>
      <Row wrap style={styles.days}>
        {days.map(({ id, day, title, items }) => (
          <Touchable key={id} role="button" style={size} onPress={() => onOpen(id)}>
            <Card gap={8} style={styles.card}>
              <Stack gap={0}>
                <Caption>{t('programs.day', { day })}</Caption>
                <Text variant="label">{title}</Text>
              </Stack>
              {items.length === 0 ? (
                <Caption>{t('programs.editor.noExercises')}</Caption>
              ) : (
                <ItemLines items={items} scope={LIBRARY} />
              )}
            </Card>
          </Touchable>
        ))}
        <Touchable role="button" style={[size, styles.add]} onPress={onAdd}>
          <Icon glyph={Plus} color="accent" />
          <Text variant="label" color="accent">
            {t('programs.editor.addWorkout')}
          </Text>
        </Touchable>
      </Row>
    </Stack>
  );
}
