import { BRINGS, type DeviceConnection, isLive } from '@coached/domain/devices/connection';
import { dayIn, daysBetween } from '@coached/domain/time/day';
import { timeIn } from '@coached/domain/time/zone';
import { difference } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { facts } from '../strings/facts.ts';
import { sourceName } from '../strings/source-name.ts';
import { useDates } from '../time/use-dates.ts';
import { Banner } from '../ui/banner.tsx';
import { Card } from '../ui/card.tsx';
import { IconTile } from '../ui/icon.tsx';
import { Row, Stack } from '../ui/layout.tsx';
import { Pill } from '../ui/pill.tsx';
import { ProgressBar } from '../ui/progress-bar.tsx';
import { Caption, Text } from '../ui/text.tsx';
import { SOURCE_GLYPHS } from './glyphs.ts';

const STATE_TONES = {
  connecting: 'gold',
  connected: 'accent',
  error: 'red',
  revoked: 'neutral',
} as const;

/** How a live connection is getting on. */
function Progress({
  id,
  state,
  backfillPercent,
  lastSyncAt,
  delayed,
  skipped,
  kinds,
}: DeviceConnection): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { today, timezone } = usePerson();
  const withheld = difference(BRINGS[id], kinds).map((kind) => t(`devices.kinds.${kind}`));
  const leftOut = skipped
    .filter((date) => daysBetween(date, today) < 14)
    .map((date) => dates.day(date, 'short'));
  const lastSync = lastSyncAt
    ? t('devices.lastSync', {
        day: dates.near(dayIn(timezone, lastSyncAt), today),
        time: dates.time(timeIn(timezone, lastSyncAt)),
      })
    : t('devices.neverSynced');
  return (
    <>
      {state === 'connecting' && (
        <ProgressBar label={t('devices.backfill')} value={backfillPercent} max={100} />
      )}
      <Stack gap={2}>
        <Caption>{state === 'connecting' ? t('devices.backfill') : lastSync}</Caption>
        {withheld.length > 0 && (
          <Caption>
            {t('app.labelled', { label: t('devices.notShared'), value: facts(...withheld) })}
          </Caption>
        )}
        {leftOut.length > 0 && (
          <Caption color="gold">{t('devices.skipped', { days: facts(...leftOut) })}</Caption>
        )}
      </Stack>
      {delayed && <Banner tone="gold" text={t('devices.delayed', { name: sourceName(id) })} />}
    </>
  );
}

/** A source: what it brings and how it stands, over whatever can be done with it here. */
export function ConnectionCard({
  connection,
  children,
}: {
  connection: DeviceConnection;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { id, state } = connection;
  const kinds = isLive(state) ? connection.kinds : BRINGS[id];
  return (
    <Card role="group" aria-label={sourceName(id)}>
      <Row gap={12} top>
        <IconTile glyph={SOURCE_GLYPHS[id]} tone={isLive(state) ? 'accent' : 'neutral'} />
        <Stack gap={2} grow>
          <Row>
            <Text variant="strong" level={2} grow>
              {sourceName(id)}
            </Text>
            {state !== 'disconnected' && (
              <Pill tone={STATE_TONES[state]} label={t(`devices.states.${state}`)} />
            )}
          </Row>
          <Caption>{facts(...kinds.map((kind) => t(`devices.kinds.${kind}`)))}</Caption>
        </Stack>
      </Row>
      {isLive(state) && <Progress {...connection} />}
      {state === 'error' && <Caption color="red">{t('devices.ended')}</Caption>}
      {children}
    </Card>
  );
}
