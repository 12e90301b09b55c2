export const achievements = {
  bests: 'Bests',
  badges: 'Badges',
  kinds: {
    maxWeight: 'Heaviest',
    leastHelp: 'Least help',
    estOneRepMax: 'Estimated max',
    maxReps: 'Most reps',
    longestTime: 'Longest',
  },
  newBests_one: 'New personal best',
  newBests_other: '{{count, number}} new personal bests',
  was: 'was {{value}}',
  chartsOf: 'Charts of {{name}}',
  noBests: 'No personal bests yet',
  noBestsHint:
    'The first workout sets the bar for each exercise. Beat it, and it counts as a best.',
  newBadges_one: 'Badge earned',
  newBadges_other: 'Badges earned',
  badgeNames: {
    first_pb: 'First personal best',
    pb_count: '{{threshold, number}} personal bests',
    streak: '{{threshold, number}}-day streak',
  },
  ladders: { bests: 'Personal bests', streaks: 'Habit streaks' },
  next: 'Next: {{name}}',
  toEarn: 'Still to earn',
  earnedOn: 'Earned {{date}}',
};
