import { choice, email, flag, type Infer, record, text } from '../contract/fields.ts';
import { BODY_WEIGHT } from '../progress/measurement.ts';
import { parseQuantity } from '../units/quantity.ts';
import { UNIT_SYSTEMS } from '../units/units.ts';
import { displayName, GOALS, LEVELS, type Role, ROLES } from './profile.ts';
import { signInCode } from './sign-in-code.ts';

/** Someone on their way in. With a role, they are signing up. */
export interface Applicant {
  email: string;
  role?: Role;
  inviteCode?: string;
}

export const signInForm = record({ email: email.trim() });

/** Any invite code passes here, since a wrong one never blocks signing up. */
export const signUpForm = record({
  email: email.trim(),
  role: choice(ROLES),
  inviteCode: text(200),
});

export const codeForm = record({ code: signInCode, role: choice(ROLES).optional() });

export const onboardingForm = record({
  isClient: flag,
  displayName: displayName.trim(),
  units: choice(UNIT_SYSTEMS),
  goal: choice(GOALS)
    .optional()
    .when('isClient', ([isClient], schema) => (isClient ? schema.defined() : schema)),
  level: choice(LEVELS)
    .optional()
    .when('isClient', ([isClient], schema) => (isClient ? schema.defined() : schema)),
  /** As typed, in the chosen units. It may be left empty. */
  weight: text(20).test((typed, { parent, createError }) => {
    const { error } = parseQuantity(typed, BODY_WEIGHT, parent.units);
    return typed.trim() === '' || !error || createError({ message: error });
  }),
});

export type OnboardingAnswers = Infer<typeof onboardingForm>;
