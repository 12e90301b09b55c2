import { cardioBase } from './endurance/cardio-base.ts';
import { faster2000Metres } from './endurance/faster-2000-metres.ts';
import { firstFiveK } from './endurance/first-5k.ts';
import { halfMarathon } from './endurance/half-marathon.ts';
import { hillReady } from './endurance/hill-ready.ts';
import { onToTenK } from './endurance/on-to-10k.ts';
import { rowRideRun } from './endurance/row-ride-run.ts';
import { runAndCarry } from './endurance/run-and-carry.ts';
import { stayingPower } from './endurance/staying-power.ts';
import { bodyweightBurn } from './fat-loss/bodyweight-burn.ts';
import { dumbbellCircuits } from './fat-loss/dumbbell-circuits.ts';
import { gymKickStart } from './fat-loss/gym-kick-start.ts';
import { hardIntervals } from './fat-loss/hard-intervals.ts';
import { keepYourStrength } from './fat-loss/keep-your-strength.ts';
import { kettlebellConditioning } from './fat-loss/kettlebell-conditioning.ts';
import { liftAndWalk } from './fat-loss/lift-and-walk.ts';
import { lowImpactBurn } from './fat-loss/low-impact-burn.ts';
import { onTheMinute } from './fat-loss/on-the-minute.ts';
import { allRounder } from './general/all-rounder.ts';
import { completeAthlete } from './general/complete-athlete.ts';
import { coreAndPosture } from './general/core-and-posture.ts';
import { garageAthlete } from './general/garage-athlete.ts';
import { gymTour } from './general/gym-tour.ts';
import { homeDumbbells } from './general/home-dumbbells.ts';
import { hotelRoom } from './general/hotel-room.ts';
import { startMoving } from './general/start-moving.ts';
import { strongForLife } from './general/strong-for-life.ts';
import { twentyMinuteDumbbells } from './general/twenty-minute-dumbbells.ts';
import { bandsAndBars } from './mobility/bands-and-bars.ts';
import { deeperSquat } from './mobility/deeper-squat.ts';
import { deskReset } from './mobility/desk-reset.ts';
import { eveningUnwind } from './mobility/evening-unwind.ts';
import { loadedFlow } from './mobility/loaded-flow.ts';
import { longAndStrong } from './mobility/long-and-strong.ts';
import { loosenAndLift } from './mobility/loosen-and-lift.ts';
import { morningMobility } from './mobility/morning-mobility.ts';
import { overheadReady } from './mobility/overhead-ready.ts';
import { towardsTheSplits } from './mobility/towards-the-splits.ts';
import { dumbbellMuscle } from './muscle/dumbbell-muscle.ts';
import { dumbbellSupersets } from './muscle/dumbbell-supersets.ts';
import { fiveDayDumbbellSplit } from './muscle/five-day-dumbbell-split.ts';
import { glutesAndLegs } from './muscle/glutes-and-legs.ts';
import { highVolumeCalisthenics } from './muscle/high-volume-calisthenics.ts';
import { livingRoomMuscle } from './muscle/living-room-muscle.ts';
import { machineStart } from './muscle/machine-start.ts';
import { pushPullLegs } from './muscle/push-pull-legs.ts';
import { slowReps } from './muscle/slow-reps.ts';
import { upperLower } from './muscle/upper-lower.ts';
import { bodyweightStrength } from './strength/bodyweight-strength.ts';
import { firstPushUp } from './strength/first-push-up.ts';
import { foundationsOfStrength } from './strength/foundations-of-strength.ts';
import { heavyDumbbells } from './strength/heavy-dumbbells.ts';
import { heavyLightMedium } from './strength/heavy-light-medium.ts';
import { oneSideAtATime } from './strength/one-side-at-a-time.ts';
import { pistolsAndHandstands } from './strength/pistols-and-handstands.ts';
import { powerliftingPeak } from './strength/powerlifting-peak.ts';
import { strengthAndPower } from './strength/strength-and-power.ts';
import { strongAtHome } from './strength/strong-at-home.ts';
import { threeWeekWaves } from './strength/three-week-waves.ts';
import { twoDayBarbell } from './strength/two-day-barbell.ts';

export const programs = [
  foundationsOfStrength,
  twoDayBarbell,
  strongAtHome,
  firstPushUp,
  threeWeekWaves,
  heavyLightMedium,
  heavyDumbbells,
  bodyweightStrength,
  powerliftingPeak,
  strengthAndPower,
  oneSideAtATime,
  pistolsAndHandstands,
  machineStart,
  dumbbellMuscle,
  livingRoomMuscle,
  upperLower,
  glutesAndLegs,
  dumbbellSupersets,
  slowReps,
  pushPullLegs,
  fiveDayDumbbellSplit,
  highVolumeCalisthenics,
  lowImpactBurn,
  liftAndWalk,
  gymKickStart,
  bodyweightBurn,
  dumbbellCircuits,
  kettlebellConditioning,
  keepYourStrength,
  onTheMinute,
  hardIntervals,
  firstFiveK,
  cardioBase,
  hillReady,
  onToTenK,
  faster2000Metres,
  stayingPower,
  halfMarathon,
  rowRideRun,
  runAndCarry,
  morningMobility,
  deskReset,
  loosenAndLift,
  bandsAndBars,
  eveningUnwind,
  deeperSquat,
  longAndStrong,
  towardsTheSplits,
  overheadReady,
  loadedFlow,
  homeDumbbells,
  startMoving,
  gymTour,
  allRounder,
  twentyMinuteDumbbells,
  coreAndPosture,
  completeAthlete,
  garageAthlete,
  hotelRoom,
  strongForLife,
];
