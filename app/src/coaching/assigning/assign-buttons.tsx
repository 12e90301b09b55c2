import { type Assignment, ASSIGNMENT_KINDS } from '@coached/domain/coaching/assignment';
import { chunk } from 'es-toolkit';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { Button } from '../../ui/button.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';

const ICONS = {
  program: CalendarDays,
  mealPlan: Utensils,
  habit: ListChecks,
  checkIn: ClipboardCheck,
};

export function AssignmentIcon({ kind }: Pick<Assignment, 'kind'>): ReactNode {
  return <IconTile glyph={ICONS[kind]} tone="accent" />;
}

interface Props {
  /** A client's id, or a pending client's. */
  to: string;
  kinds?: readonly Assignment['kind'][];
}

export function AssignButtons({ to, kinds = ASSIGNMENT_KINDS }: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Stack gap={8}>
      {chunk(kinds, 2).map((pair) => (
        <Row key={pair[0]}>
          {pair.map((kind) => (
            <Stack key={kind} grow>
              <Button
                label={t(`coaching.assign.${kinds.length > 1 ? 'kinds' : 'titles'}.${kind}`)}
                name={t(`coaching.assign.titles.${kind}`)}
                icon={Plus}
                onPress={() =>
                  kind === 'program'
                    ? go.to('Assign', { to })
                    : go.to('AssignTemplate', { kind, to })
                }
              />
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}
