import type { Filling, ReadFilling } from '@coached/domain/checkins/answer';
import { choicesOf, type Question, SCALE } from '@coached/domain/checkins/form';
import { BODY_QUANTITIES } from '@coached/domain/progress/measurement';
import type { ProgressPhoto } from '@coached/domain/progress/photo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGo } from '../../navigation/use-go.ts';
import { AddPhotoButton } from '../../progress/photos/add-photo-button.tsx';
import { PhotoTile } from '../../progress/photos/photo-tile.tsx';
import { facts } from '../../strings/facts.ts';
import { Card } from '../../ui/card.tsx';
import { ChooseOne } from '../../ui/chips.tsx';
import { Box } from '../../ui/elements';
import { FieldError } from '../../ui/field.tsx';
import { Input, TextField } from '../../ui/input.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Caption } from '../../ui/text.tsx';
import { keypadFor } from '../../units/keypad.ts';
import { useAmounts } from '../../units/use-amounts.ts';

const styles = StyleSheet.create({
  ends: { justifyContent: 'space-between' },
  half: { flexGrow: 1, flexBasis: '40%' },
});

interface Props {
  question: Question;
  filling: Filling;
  faults: ReadFilling['faults'];
  photos: readonly ProgressPhoto[];
  onChange: (key: string, text: string) => void;
}

function Choices({ question, filling, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, kind, label, low, high } = question;
  const isScale = kind === 'scale';
  const lowest = low && t('checkIns.scaleEnd', { number: 1, meaning: low });
  const highest = high && t('checkIns.scaleEnd', { number: SCALE.length, meaning: high });
  return (
    <Stack gap={4}>
      <ChooseOne
        label={isScale ? facts(label, lowest, highest) : label}
        even={isScale}
        options={(isScale ? SCALE : choicesOf(question)).map((value) => ({ value, label: value }))}
        value={filling[id]}
        onChange={(value) => onChange(id, value === filling[id] ? '' : value)}
      />
      {isScale && (
        <Row style={styles.ends}>
          <Caption>{lowest}</Caption>
          <Caption>{highest}</Caption>
        </Row>
      )}
    </Stack>
  );
}

function Words({ question: { id, label }, filling, faults, onChange }: Props): ReactNode {
  return (
    <>
      <Input
        label={label}
        multiline
        invalid={id in faults}
        value={filling[id] ?? ''}
        onChangeText={(text) => onChange(id, text)}
      />
      <FieldError error={faults[id]} />
    </>
  );
}

function Measures({ question, filling, faults, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { symbol } = useAmounts();
  return (
    <>
      <Row wrap top gap={12}>
        {question.bodyFields.map((field) => {
          const { dimension } = BODY_QUANTITIES[field];
          return (
            <Box key={field} style={styles.half}>
              <TextField
                {...keypadFor(dimension)}
                label={t('progress.inUnit', {
                  label: t(`progress.fields.${field}`),
                  unit: symbol(dimension),
                })}
                value={filling[field] ?? ''}
                error={faults[field]}
                onChangeText={(text) => onChange(field, text)}
              />
            </Box>
          );
        })}
      </Row>
      <Caption>{t('checkIns.feedsProgress')}</Caption>
    </>
  );
}

function Photos({ photos }: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <>
      {photos.length > 0 && (
        <Row top>
          {photos.map((photo) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              checked={undefined}
              onPress={() => go.to('Photo', { photoId: photo.id })}
            />
          ))}
        </Row>
      )}
      <AddPhotoButton kind="secondary" />
      <Caption>{t('checkIns.feedsProgress')}</Caption>
    </>
  );
}

const CONTROLS = {
  scale: Choices,
  choice: Choices,
  text: Words,
  measurements: Measures,
  photos: Photos,
};

export function QuestionField(props: Props): ReactNode {
  const Answering = CONTROLS[props.question.kind];
  return (
    <Card title={props.question.label}>
      <Answering {...props} />
    </Card>
  );
}
