import type { TemplateEditor } from '@coached/client/nutrition/templates';
import { macrosOf } from '@coached/domain/nutrition/dish';
import { type Macros, sumMacros } from '@coached/domain/nutrition/macros';
import type { Needs } from '@coached/domain/nutrition/needs';
import type { Meal } from '@coached/domain/nutrition/plan';
import { type Slot, SLOTS } from '@coached/domain/nutrition/slots';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { facts } from '../../strings/facts.ts';
import { useOptions } from '../../strings/use-say.ts';
import { useDates } from '../../time/use-dates.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ChooseOne } from '../../ui/chips.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { Totals } from '../totals.tsx';
import { useFoodWords } from '../use-food-words.ts';
import { CopyDayDialog } from './copy-day-dialog.tsx';
import { MealEditor } from './meal-editor.tsx';

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  head: { padding: 16, paddingBottom: 8 },
  foot: { justifyContent: 'space-between', marginTop: 'auto', padding: 4 },
});

interface Props {
  weekday: number;
  meals: Meal[];
  targets: Macros;
  needs: Needs;
  editor: TemplateEditor;
}

export function BuilderDay({ weekday, meals, targets, needs, editor }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useFoodWords();
  const day = useDates().weekday(weekday, 'weekday');
  const [open, setOpen] = useState<Slot | 'add' | 'copy'>();
  const close = (): void => setOpen(undefined);
  const free = useOptions(
    SLOTS.filter((slot) => meals.every((meal) => meal.slot !== slot)),
    (slot) => `nutrition.slots.${slot}`,
  );
  const slot = SLOTS.find((each) => each === open);
  return (
    <Card flush role="group" aria-label={day} style={styles.card}>
      <Stack gap={4} style={styles.head}>
        <Text variant="strong" color="accent" level={2}>
          {day}
        </Text>
        <Totals total={sumMacros(meals.map(({ dish }) => macrosOf(dish)))} targets={targets} />
      </Stack>
      {meals.map((meal) => (
        <ListRow
          key={meal.slot}
          title={meal.dish.name}
          detail={facts(t(`nutrition.slots.${meal.slot}`), words.kcal(macrosOf(meal.dish)))}
          onPress={() => setOpen(meal.slot)}
        />
      ))}
      <Row style={styles.foot}>
        <Button
          label={t('nutrition.plan.addMeal')}
          kind="plain"
          icon={Plus}
          disabled={free.length === 0}
          onPress={() => setOpen('add')}
        />
        {meals.length > 0 && (
          <IconButton
            label={t('nutrition.plan.copyDay', { day })}
            icon={Copy}
            onPress={() => setOpen('copy')}
          />
        )}
      </Row>
      {open === 'add' && (
        <Dialog title={t('nutrition.plan.addMeal')} onClose={close}>
          <ChooseOne
            label={t('nutrition.plan.whichMeal')}
            options={free}
            value={undefined}
            onChange={setOpen}
          />
        </Dialog>
      )}
      {open === 'copy' && <CopyDayDialog weekday={weekday} editor={editor} onClose={close} />}
      {slot && (
        <MealEditor
          weekday={weekday}
          slot={slot}
          dish={meals.find((meal) => meal.slot === slot)?.dish}
          needs={needs}
          editor={editor}
          onClose={close}
        />
      )}
    </Card>
  );
}
