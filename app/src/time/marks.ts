import Check from 'lucide-react-native/icons/check';
import CircleSmall from 'lucide-react-native/icons/circle-small';
import X from 'lucide-react-native/icons/x';

/** How a day's mark is drawn, in every calendar. A rest day has none. */
export const MARKS = {
  done: { glyph: Check, color: 'accent' },
  missed: { glyph: X, color: 'red' },
  planned: { glyph: CircleSmall, color: 'text' },
} as const;
