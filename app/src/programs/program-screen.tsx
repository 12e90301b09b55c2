import { outlineOf } from '@coached/domain/programs/outline';
import { estimatedMinutes } from '@coached/domain/programs/prescription';
import { type ProgramWeek, trainingDays, weeksOf } from '@coached/domain/programs/program';
import { accountScope } from '@coached/domain/sync/scope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { facts } from '../strings/facts.ts';
import { useClient } from '../sync/use-client.ts';
import { Card } from '../ui/card.tsx';
import { Row, Stack } from '../ui/layout.tsx';
import { List } from '../ui/list.tsx';
import { Pill } from '../ui/pill.tsx';
import { Split } from '../ui/split.tsx';
import { Caption, Text } from '../ui/text.tsx';
import { ItemLines } from './item-lines.tsx';
import { ProgramActions } from './program-actions.tsx';
import { ProgramCover } from './program-cover.tsx';
import { ProgramList } from './program-list.tsx';
import { useProgramFacts } from './program-row.tsx';
import { type OpenProgram, WithProgram } from './with-program.tsx';

function WeekCard({ week, days }: ProgramWeek): ReactNode {
  const scope = accountScope(useClient().userId);
  const { t } = useTranslation();
  const note = days[0]?.notes ?? '';
  const isForWholeWeek = note !== '' && days.every(({ notes }) => notes === note);
  return (
    <Card gap={16}>
      <Text variant="strong" level={2}>
        {t('programs.week', { week })}
      </Text>
      {isForWholeWeek && <Caption>{note}</Caption>}
      {days.length === 0 && <Caption>{t('programs.restWeek')}</Caption>}
      {days.map(({ id, day, title, items }) => (
        <Stack key={id} gap={4}>
          <Row>
            <Text variant="label" color="accent" grow>
              {facts(t('programs.day', { day }), title)}
            </Text>
            <Caption>{t('programs.about', { minutes: estimatedMinutes(items) })}</Caption>
          </Row>
          <ItemLines items={items} scope={scope} />
        </Stack>
      ))}
    </Card>
  );
}

function ProgramDetail(open: OpenProgram): ReactNode {
  const { t } = useTranslation();
  const { program } = open;
  const days = trainingDays(program, open.days);
  const { daysPerWeek, minutes } = outlineOf(days);
  return (
    <DetailScreen
      title={program.title}
      subtitle={useProgramFacts()(program)}
      fill
      footer={<ProgramActions {...open} />}
    >
      <List
        spaced
        items={weeksOf(program, days)}
        renderItem={(week) => <WeekCard {...week} />}
        empty={null}
        header={
          <>
            <Card flush>
              <ProgramCover program={program} size="banner" />
            </Card>
            {program.description !== '' && <Text>{program.description}</Text>}
            <Row wrap>
              <Pill label={t('programs.daysAWeek', { count: daysPerWeek })} tone="accent" />
              {minutes > 0 && <Pill label={t('programs.takes', { minutes })} tone="accent" />}
              <Pill label={t(`programs.equipments.${program.equipment}`)} tone="accent" />
            </Row>
          </>
        }
      />
    </DetailScreen>
  );
}

export function ProgramScreen({ programId }: { programId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Split listTitle={t('programs.title')} list={<ProgramList currentId={programId} />}>
      <WithProgram programId={programId}>{(open) => <ProgramDetail {...open} />}</WithProgram>
    </Split>
  );
}
