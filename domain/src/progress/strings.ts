export const progress = {
  title: 'Progress',
  needsValue: 'Enter at least one value.',
};
