// Takes away what Node has and a phone lacks, so that the app or a library fails here if it needs it.

const MISSING: [owner: object, names: string[]][] = [
  [
    globalThis,
    ['BroadcastChannel', 'CompressionStream', 'crypto', 'MessageEvent', 'Temporal', 'WebAssembly'],
  ],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Promise, ['try']],
  [RegExp, ['escape']],
  [
    Intl,
    [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
];

for (const [owner, names] of MISSING) for (const name of names) Reflect.deleteProperty(owner, name);

// On iOS a date's parts are named by their place, so an era that prints as nothing shifts the rest.
const { formatToParts } = Intl.DateTimeFormat.prototype;
Intl.DateTimeFormat.prototype.formatToParts = function (date) {
  const parts = formatToParts.call(this, date);
  const isEraBlank =
    this.resolvedOptions().era && !parts.some(({ type, value }) => type === 'era' && value);
  if (isEraBlank) throw new Error('Hermes on iOS would misread this date');
  return parts;
};
