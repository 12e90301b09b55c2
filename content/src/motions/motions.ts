import { arms } from './arms.ts';
import { braces } from './braces.ts';
import { chest } from './chest.ts';
import { conditioning } from './conditioning.ts';
import { gaits } from './gaits.ts';
import { hinges } from './hinges.ts';
import { hips } from './hips.ts';
import { legs } from './legs.ts';
import { lunges } from './lunges.ts';
import { mobility } from './mobility.ts';
import { pulls } from './pulls.ts';
import { pushUps } from './push-ups.ts';
import { rows } from './rows.ts';
import { shoulders } from './shoulders.ts';
import { squats } from './squats.ts';
import { stretches } from './stretches.ts';
import { trunk } from './trunk.ts';

/** By exercise id, in the same families as the exercises. */
export const motions = {
  ...squats,
  ...lunges,
  ...hinges,
  ...hips,
  ...legs,
  ...chest,
  ...pushUps,
  ...shoulders,
  ...pulls,
  ...rows,
  ...arms,
  ...braces,
  ...trunk,
  ...gaits,
  ...conditioning,
  ...mobility,
  ...stretches,
};
