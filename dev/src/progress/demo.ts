import { Readable } from 'node:stream';
import { newKey } from '@coached/domain/media/key';
import { manualMeasurement, type Measurement } from '@coached/domain/progress/measurement';
import { type PhotoDetails, POSES } from '@coached/domain/progress/photo';
import { createRow } from '@coached/domain/sync/change';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { addDays, daysBetween } from '@coached/domain/time/day';
import { later } from '@coached/domain/time/instant';
import { receiveFile } from '@coached/server/media/receive';
import { reserveRoom } from '@coached/server/media/reserve';
import type { Services } from '@coached/server/services';
import { readRows } from '@coached/server/sync/read';
import { writeScopes } from '@coached/server/sync/writer';
import { range, round } from 'es-toolkit';
import { v7 as newId } from 'uuid';
import { commit, type Demo, type Member } from '../demo/step.ts';
import { seededRandom } from '../random.ts';
import { drawFigure, FIGURE_SIZE } from './figure.ts';

function measuredOn(
  { name, goal, diligence, weightKg, joinedOn }: Member,
  daysIn: number,
): Measurement[] {
  const date = addDays(joinedOn, daysIn);
  const random = seededRandom(`${name} measures ${date}`);
  const changeKg = (goal === 'muscle' ? 3 : -5) * diligence * (1 - Math.exp(-daysIn / 120));
  const scale = {
    weightKg: round(weightKg + changeKg + random.integer(-5, 5) / 10, 1),
    bodyFatPct: round(24 - Math.abs(changeKg) * 0.6, 1),
  };
  const tape = {
    waistCm: round(weightKg * 1.1 + changeKg, 1),
    hipCm: round(weightKg * 1.35 + changeKg / 2, 1),
  };
  return [
    ...(random.chance(diligence * 0.6)
      ? [{ ...manualMeasurement(newId(), date, scale), source: 'withings' }]
      : []),
    ...(daysIn % 14 === 1 ? [manualMeasurement(newId(), date, tape)] : []),
  ];
}

async function measure(services: Services, member: Member): Promise<void> {
  const scope = clientScope(member.id);
  const last = (await readRows(services.db, scope, 'measurements'))
    .map(({ date }) => date)
    .reduce(later, member.joinedOn);
  const missing = range(
    daysBetween(member.joinedOn, last) + 1,
    daysBetween(member.joinedOn, member.today),
  );
  await commit(
    services,
    scope,
    missing
      .flatMap((daysIn) => measuredOn(member, daysIn))
      .map((row) => createRow('measurements', row)),
  );
}

async function photograph(
  services: Services,
  { id }: Member,
  details: PhotoDetails,
  waist: number,
): Promise<void> {
  const image = await drawFigure(details.pose, waist);
  const key = newKey(id, newId());
  await writeScopes(services, [accountScope(id)], (writer) =>
    reserveRoom(writer, services.settings, { key, kind: 'image', bytes: image.length }),
  );
  await receiveFile(services, key, Readable.from(image), image.length);
  await commit(services, clientScope(id), [
    createRow('progressPhotos', { ...details, ...FIGURE_SIZE, id: newId(), storageKey: key }),
  ]);
}

/** Everyone is weighed, and the client whom the demo signs in as has photos. */
export async function recordProgress({ services, members }: Demo): Promise<void> {
  await Promise.all(members.map((member) => measure(services, member)));
  const [first] = members;
  if (!first || (await readRows(services.db, clientScope(first.id), 'progressPhotos')).length > 0)
    return;
  await Promise.all(
    [1, 60, 120].flatMap((daysIn) =>
      POSES.map((pose) =>
        photograph(
          services,
          first,
          { pose, date: addDays(first.joinedOn, daysIn) },
          76 - daysIn / 6,
        ),
      ),
    ),
  );
}
