import { removeSet } from '@coached/domain/workouts/running/sets';
import { withSet } from '@coached/domain/workouts/running/workout';
import { type LoggedSet, SET_KINDS } from '@coached/domain/workouts/set';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Touchable } from '../../ui/elements';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useSetStyles } from './set-styles.ts';
import { useChange } from './use-workout.ts';

const INKS = { warmup: 'gold', drop: 'accent', failure: 'red' } as const;

interface Props {
  itemId: string;
  setId: string;
  kind: LoggedSet['kind'];
  number: number;
}

/** A set's number or letter, which opens its kinds. */
export const SetMark = memo(function SetMark({ itemId, setId, kind, number }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useSetStyles();
  const change = useChange();
  const [isOpen, setOpen] = useState(false);
  const mark = kind ? t(`workouts.setMarks.${kind}`) : number;

  function choose(chosen: LoggedSet['kind']): void {
    setOpen(false);
    change((workout) => withSet(workout, setId, () => ({ kind: chosen, share: undefined })));
  }

  return (
    <>
      <Touchable
        role="button"
        aria-label={t('workouts.player.setOptions', { mark })}
        onPress={() => setOpen(true)}
        style={styles.square}
      >
        <Text variant="label" color={kind && INKS[kind]} figures>
          {mark}
        </Text>
      </Touchable>
      {isOpen && (
        <Dialog
          title={t('workouts.player.set')}
          onClose={() => setOpen(false)}
          actions={
            <Button
              label={t('workouts.player.removeSet')}
              kind="danger"
              grow
              onPress={() => change((workout) => removeSet(workout, itemId, setId))}
            />
          }
        >
          <Card flush>
            <ListRow
              title={t('workouts.player.workingSet')}
              detail={t('workouts.player.workingSetHint')}
              checked={!kind}
              onPress={() => choose(undefined)}
            />
            {SET_KINDS.map((each) => (
              <ListRow
                key={each}
                title={t(`workouts.terms.${each}.name`)}
                detail={t(`workouts.terms.${each}.text`)}
                checked={each === kind}
                onPress={() => choose(each)}
              />
            ))}
          </Card>
        </Dialog>
      )}
    </>
  );
});
