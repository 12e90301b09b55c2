import type { Dimension } from '@coached/domain/units/units';
import type { TextInputProps } from 'react-native';
import { SELECTS_ON_FOCUS } from '../ui/keyboard';

/** Sets a field up for a number: the right keys, and its value selected to be typed over. */
export function keypadFor(
  dimension: Dimension,
  takesMarks = dimension === 'duration',
): TextInputProps {
  const base = { ...SELECTS_ON_FOCUS, autoCorrect: false, maxLength: 12 };
  // Only this keypad has a colon, or a mark for feet.
  if (takesMarks) return { ...base, keyboardType: 'numbers-and-punctuation' };
  return {
    ...base,
    inputMode: dimension === 'reps' || dimension === 'sets' ? 'numeric' : 'decimal',
  };
}
