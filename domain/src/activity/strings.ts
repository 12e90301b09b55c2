export const activity = {
  title: 'Activity',
  metrics: { steps: 'Steps', sleepMinutes: 'Sleep' },
  average: 'a day, on average',
  noReading: 'Nothing recorded',
  none: 'No steps or sleep yet',
  noneHint: 'They come from a watch, a band or a phone’s health app.',
  connect: 'Connect a device',
  steps_one: '{{count, number}} step',
  steps_other: '{{count, number}} steps',
  sleep: '{{duration}} of sleep',
};
