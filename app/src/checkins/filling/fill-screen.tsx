import { fillingDraft, sendCheckIn } from '@coached/client/checkins/answering';
import { isBlank, photosFor, readFilling } from '@coached/domain/checkins/answer';
import { type Round, roundOn } from '@coached/domain/checkins/check-in';
import { useMutation } from '@tanstack/react-query';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { AwaitedScreen } from '../../navigation/dead-end.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useClient } from '../../sync/use-client.ts';
import { useCommand } from '../../sync/use-command.ts';
import { useRow, useRows, useShelvedRow } from '../../sync/use-rows.ts';
import { announce } from '../../ui/announce';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Empty } from '../../ui/empty.tsx';
import { ErrorBanner } from '../../ui/failure.tsx';
import { Caption } from '../../ui/text.tsx';
import { QuestionField } from './question-field.tsx';

function Form({ round }: { round: Round }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const run = useCommand();
  const client = useClient();
  const { scope, today: date, units } = usePerson();
  const { id, title, questions } = round.checkIn;
  const [filling, setFilling] = useState(client.draft(fillingDraft(id)) ?? {});
  const [hasTried, setTried] = useState(false);
  const photos = photosFor(round, useRows(scope, 'progressPhotos'));
  const { faults, ...read } = readFilling(questions, filling, units);
  const answers = { ...read, date, photoIds: photos.map((photo) => photo.id) };
  const obstacle =
    Object.keys(faults).length > 0 ? t('checkIns.faulty') : isBlank(answers) && t('checkIns.blank');
  const sending = useMutation({
    mutationFn: () => sendCheckIn(client, round, answers),
    onSuccess() {
      announce(t('app.finished', { action: t('checkIns.send') }));
      go.instead('CheckInAnswer', { answerId: round.id });
    },
  });

  function change(key: string, text: string): void {
    const next = { ...filling, [key]: text };
    setFilling(next);
    run((command) => command.setDraft(fillingDraft(id), next));
  }

  return (
    <DetailScreen
      title={title}
      width="form"
      footer={
        <>
          {hasTried && obstacle !== false && <Banner tone="red" text={obstacle} />}
          <ErrorBanner error={sending.error} />
          <Button
            label={t('checkIns.send')}
            kind="primary"
            large
            busy={sending.isPending}
            onPress={() => (obstacle ? setTried(true) : sending.mutate())}
          />
        </>
      }
    >
      <Caption>{t('checkIns.fillHint')}</Caption>
      {questions.map((question) => (
        <QuestionField
          key={question.id}
          question={question}
          filling={filling}
          faults={hasTried ? faults : {}}
          photos={photos}
          onChange={change}
        />
      ))}
    </DetailScreen>
  );
}

export function FillScreen({ checkInId }: { checkInId: string }): ReactNode {
  const { t } = useTranslation();
  const { scope, today } = usePerson();
  const checkIn = useShelvedRow(scope, 'checkIns', checkInId);
  const round = checkIn ? roundOn(checkIn, today) : undefined;
  const isAnswered = useRow(scope, 'checkInAnswers', round?.id ?? '') !== undefined;
  // Once it is open, the form is not changed or taken away under the person who is filling it in.
  const [opened, setOpened] = useState<Round>();
  if (round && !isAnswered && opened?.checkIn.id !== checkInId) setOpened(round);
  if (opened?.checkIn.id === checkInId) return <Form key={opened.id} round={opened} />;
  if (checkIn === undefined) return <AwaitedScreen />;
  return (
    <DetailScreen title={t('checkIns.checkIn')}>
      <Empty icon={ClipboardCheck} title={t('checkIns.notDue')} />
    </DetailScreen>
  );
}
