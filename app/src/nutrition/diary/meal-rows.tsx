import { dayDiary } from '@coached/client/nutrition/diary';
import type { NutritionDay } from '@coached/domain/nutrition/day';
import { macrosOf } from '@coached/domain/nutrition/dish';
import { allergyWarnings } from '@coached/domain/nutrition/plan';
import type { Slot } from '@coached/domain/nutrition/slots';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePerson } from '../../accounts/person.tsx';
import { facts } from '../../strings/facts.ts';
import { useClient } from '../../sync/use-client.ts';
import { CheckMark } from '../../ui/check-mark.tsx';
import { Touchable } from '../../ui/elements';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { useNutritionProfile } from '../use-diary.ts';
import { useFoodWords } from '../use-food-words.ts';
import { MealDialog } from './meal-dialog.tsx';

const styles = StyleSheet.create({
  box: { alignSelf: 'stretch', justifyContent: 'center', paddingLeft: 16 },
});

export function MealRows({
  day,
  withMacros,
}: {
  day: NutritionDay;
  withMacros?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const words = useFoodWords();
  const diary = dayDiary(useClient(), day);
  const { isViewer, today } = usePerson();
  // An allergy may have been added since the plan was made.
  const allergies = useNutritionProfile()?.allergies ?? [];
  const [openSlot, setOpenSlot] = useState<Slot>();
  const open = day.meals.find(({ slot }) => slot === openSlot);
  return (
    <>
      {day.meals.map((meal) => {
        const name = t(`nutrition.slots.${meal.slot}`);
        const allergens = allergyWarnings([meal], allergies).flatMap(
          (warning) => warning.allergens,
        );
        return (
          <Row key={meal.slot} role="group" aria-label={name} gap={0}>
            <Touchable
              role="checkbox"
              aria-label={t('nutrition.diary.markEaten', { meal: name })}
              aria-checked={meal.eaten}
              disabled={!isViewer || day.date > today}
              onPress={() => attempt(diary.toggleEaten(meal))}
              style={styles.box}
            >
              <CheckMark checked={meal.eaten} />
            </Touchable>
            <Stack grow>
              <ListRow
                title={meal.dish.name}
                detail={
                  <>
                    <Caption>
                      {facts(
                        name,
                        meal.swapped && t('nutrition.diary.swapped'),
                        !withMacros && words.kcal(macrosOf(meal.dish)),
                      )}
                    </Caption>
                    {withMacros && words.dish(meal.dish) !== '' && (
                      <Caption>{words.dish(meal.dish)}</Caption>
                    )}
                    {allergens.length > 0 && (
                      <Text variant="tag" color="red">
                        {t('nutrition.plan.ownAllergy', { allergens: words.traits(allergens) })}
                      </Text>
                    )}
                  </>
                }
                onPress={() => setOpenSlot(meal.slot)}
              />
            </Stack>
          </Row>
        );
      })}
      {open && <MealDialog day={day} meal={open} onClose={() => setOpenSlot(undefined)} />}
    </>
  );
}
