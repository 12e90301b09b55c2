import {
  choice,
  dayOfWeek,
  flag,
  type Infer,
  list,
  record,
  requiredText,
  timezone,
  uuid,
} from '../contract/fields.ts';
import { uploadKey } from '../media/key.ts';
import { plain } from '../strings/plain.ts';
import { defineEntity } from '../sync/entity.ts';
import { UNIT_SYSTEMS } from '../units/units.ts';

export const ROLES = ['client', 'coach'] as const;
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export const GOALS = ['strength', 'muscle', 'fatLoss', 'endurance', 'mobility', 'general'] as const;

export type Role = (typeof ROLES)[number];
export type Level = (typeof LEVELS)[number];
export type Goal = (typeof GOALS)[number];

export const displayName = requiredText(60);

/** All that is told of someone to those who may not read their profile. */
export const namedPerson = record({ id: uuid, displayName, pictureKey: uploadKey.nullable() });
export type NamedPerson = Infer<typeof namedPerson>;

const schema = record({
  /** The user's id. */
  id: uuid,
  displayName,
  pictureKey: uploadKey.nullable(),
  roles: list(choice(ROLES), ROLES.length),
  units: choice(UNIT_SYSTEMS),
  goal: choice(GOALS).nullable(),
  level: choice(LEVELS).nullable(),
  timezone,
  firstWeekday: dayOfWeek,
  coachId: uuid.nullable(),
  /** The thread with that coach. */
  threadId: uuid.nullable(),
  onboarded: flag,
});

export type Profile = Infer<typeof schema>;

/** It lives in the client scope, since a coach needs the client's name and zone. */
export const profiles = defineEntity({
  schema,
  scopes: ['client'],
  writes: {
    by: ['owner'],
    edit: [
      'displayName',
      'units',
      'goal',
      'level',
      'timezone',
      'firstWeekday',
      'onboarded',
      'pictureKey',
    ],
  },
  media: ['pictureKey'],
});

export function nameMatches(person: Pick<Profile, 'displayName'>, query: string): boolean {
  return plain(person.displayName).includes(plain(query));
}
