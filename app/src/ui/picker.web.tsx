import type { ReactNode } from 'react';
import type { PickerProps } from './picker-props.ts';
import { FONT_FAMILY, RADIUS, TARGET, useColors } from './theme.ts';

/** While its parts are being typed, it reports text that is empty or not yet a likely date. */
export function Picker({ label, mode, onChange, ...props }: PickerProps): ReactNode {
  const colors = useColors();
  return (
    <input
      {...props}
      type={mode}
      aria-label={label}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: TARGET,
        padding: '8px 12px',
        border: `1px solid ${colors.line}`,
        borderRadius: RADIUS.control,
        background: colors.fill,
        color: colors.text,
        font: `16px ${FONT_FAMILY}`,
      }}
    />
  );
}
