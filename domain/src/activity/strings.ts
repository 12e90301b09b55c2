export const activity = {
  steps_one: '{{count, number}} step',
  steps_other: '{{count, number}} steps',
  sleep: '{{duration}} of sleep',
};
