export const terms = {
  warmup: {
    name: 'Warm-up',
    text: "A lighter set that gets you ready. It doesn't count towards bests or volume.",
  },
  drop: {
    name: 'Drop set',
    text: 'Straight after a set, lower the weight and go again with no rest.',
  },
  failure: {
    name: 'To failure',
    text: "Keep going until you can't do another rep with good form.",
  },
  range: {
    name: 'Rep range',
    text: 'Any number of reps in the range is right. When every set reaches the top, add weight.',
  },
  rpe: {
    name: 'RPE',
    text: 'How hard a set is, out of 10. At 10 you have no rep left, at 9 one, and at 8 two.',
  },
  percent: {
    name: '% of max',
    text: "A share of your training max, which you or your coach can set on the exercise's page. Without one, your best estimated max is used.",
  },
  amrap: {
    name: 'AMRAP',
    text: 'As many reps as possible, with good form, in each set marked +. Type in how many you did.',
  },
  tempo: {
    name: 'Tempo',
    text: 'Seconds for each part of a rep: lowering, pausing at the bottom, lifting, and pausing at the top. X means fast.',
  },
  perSide: {
    name: 'Each side',
    text: 'Do the reps or the time on one side, then on the other. Log the number for one side.',
  },
  emom: {
    name: 'EMOM',
    text: 'Every minute on the minute, or at another interval. Start each set on the clock, and rest for the time that is left.',
  },
  superset: {
    name: 'Superset',
    text: 'Two exercises that take turns: a set of one, a set of the other, then rest.',
  },
  circuit: {
    name: 'Circuit',
    text: 'Do one set of each exercise in order. That is a round; then start the next.',
  },
};
