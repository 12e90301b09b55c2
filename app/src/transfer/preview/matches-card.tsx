import type { NamedExercise } from '@coached/domain/transfer/preview';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { ExercisePicker } from '../../exercises/exercise-picker.tsx';
import { facts } from '../../strings/facts.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Caption } from '../../ui/text.tsx';
import { useAmounts } from '../../units/use-amounts.ts';
import { FoldedRows } from './folded-rows.tsx';

/** By the id of the name. Null keeps it as the user's own exercise. */
export type MatchChanges = Record<string, NamedExercise['match']>;

interface Props {
  named: readonly NamedExercise[];
  changed: MatchChanges;
  onChange: (change: MatchChanges) => void;
}

export function MatchesCard({ named, changed, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const { scope } = usePerson();
  const [opened, setOpened] = useState<NamedExercise>();

  function settle({ id }: NamedExercise, match: NamedExercise['match']): void {
    onChange({ [id]: match });
    setOpened(undefined);
  }

  function rowOf(each: NamedExercise): ReactNode {
    const { [each.id]: match = each.match } = changed;
    const size = facts(
      amounts.full(each.sets, 'sets'),
      each.heaviestKg > 0 &&
        t('transfer.matches.upTo', { weight: amounts.full(each.heaviestKg, 'weight', 1) }),
    );
    const detail = (
      <>
        <Caption color={match ? 'accent' : 'gold'}>
          {match ? t('transfer.matches.as', { name: match.name }) : t('transfer.matches.own')}
        </Caption>
        <Caption>{size}</Caption>
      </>
    );
    return (
      <ListRow key={each.id} title={each.name} detail={detail} onPress={() => setOpened(each)} />
    );
  }

  return (
    <Card
      flush
      title={t('transfer.matches.title')}
      aside={<Caption>{t('transfer.matches.hint')}</Caption>}
    >
      <FoldedRows items={named}>{rowOf}</FoldedRows>
      {opened && (
        <Dialog
          title={opened.name}
          tall
          actions={
            <Button
              label={t('transfer.matches.keepOwn')}
              grow
              onPress={() => settle(opened, null)}
            />
          }
          onClose={() => setOpened(undefined)}
        >
          <ExercisePicker
            scope={scope}
            label={t('transfer.matches.search')}
            autoFocus
            mostMatches={20}
            onPick={(match) => settle(opened, match)}
          />
        </Dialog>
      )}
    </Card>
  );
}
