import type { CheckInAnswer } from '@coached/domain/checkins/answer';
import { SCALE } from '@coached/domain/checkins/form';
import { thumbnailOf } from '@coached/domain/media/key';
import type { ProgressPhoto } from '@coached/domain/progress/photo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { MediaImage } from '../../media/media-image.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { PORTRAIT } from '../../progress/photos/photo-tile.tsx';
import { usePhotoName } from '../../progress/photos/use-photo-facts.ts';
import { useBodyWords } from '../../progress/use-body-words.ts';
import { useShelvedRow } from '../../sync/use-rows.ts';
import { Box, Touchable } from '../../ui/elements';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { makeStyles, TARGET } from '../../ui/theme.ts';

const useStyles = makeStyles((colors) => ({
  pip: { flex: 1, maxWidth: 18, height: 6, borderRadius: 3, backgroundColor: colors.line },
  filled: { backgroundColor: colors.accent },
  photo: { width: TARGET, flexGrow: 1, maxWidth: 96 },
}));

interface Props {
  answer: CheckInAnswer;
  entry: CheckInAnswer['entries'][number];
}

function Nothing(): ReactNode {
  const { t } = useTranslation();
  return <Text color="muted">{t('app.none')}</Text>;
}

function Words({ entry: { reply } }: Props): ReactNode {
  return reply === '' ? <Nothing /> : <Text>{reply}</Text>;
}

function Score({ entry: { reply } }: Props): ReactNode {
  const styles = useStyles();
  if (reply === '') return <Nothing />;
  return (
    <Row>
      <Text variant="label" figures>
        {reply}
      </Text>
      <Row gap={2} grow>
        {SCALE.map((step) => (
          <Box key={step} style={[styles.pip, step <= reply && styles.filled]} />
        ))}
      </Row>
    </Row>
  );
}

function Measured({ answer, entry }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useBodyWords();
  const row = useShelvedRow(usePerson().scope, 'measurements', answer.measurementId ?? '');
  const lines = entry.bodyFields.flatMap((field) =>
    row?.[field]
      ? t('progress.reading', { label: words.name(field), amount: words.amount(field, row[field]) })
      : [],
  );
  return lines.length === 0 ? <Nothing /> : lines.map((line) => <Text key={line}>{line}</Text>);
}

function Thumbnail({ photo }: { photo: ProgressPhoto }): ReactNode {
  const go = useGo();
  const { clientId } = usePerson();
  return (
    <Touchable
      role="button"
      style={useStyles().photo}
      onPress={() => go.to('Photo', { photoId: photo.id, clientId })}
    >
      <MediaImage
        mediaKey={thumbnailOf(photo.storageKey)}
        label={usePhotoName(photo)}
        aspectRatio={PORTRAIT}
      />
    </Touchable>
  );
}

function KeptPhoto({ id }: { id: string }): ReactNode {
  const photo = useShelvedRow(usePerson().scope, 'progressPhotos', id);
  return photo && <Thumbnail photo={photo} />;
}

function Photos({ answer: { photoIds } }: Props): ReactNode {
  if (photoIds.length === 0) return <Nothing />;
  return (
    <Row wrap gap={2}>
      {photoIds.map((id) => (
        <KeptPhoto key={id} id={id} />
      ))}
    </Row>
  );
}

const VIEWS = { scale: Score, choice: Words, text: Words, measurements: Measured, photos: Photos };

export function AnswerCell({
  answer,
  questionId,
}: {
  answer: CheckInAnswer;
  questionId: string;
}): ReactNode {
  const entry = answer.entries.find(({ id }) => id === questionId);
  if (!entry) return <Nothing />;
  const Shown = VIEWS[entry.kind];
  return <Shown answer={answer} entry={entry} />;
}
