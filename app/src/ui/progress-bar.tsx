import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Box } from './elements';
import { type Color, RADIUS, useColors } from './theme.ts';

interface Props {
  label: string;
  value: number;
  max: number;
  color?: Color;
}

export function ProgressBar({ label, value, max, color = 'accent' }: Props): ReactNode {
  const colors = useColors();
  const bar = { height: 6, borderRadius: RADIUS.round };
  const percent = max > 0 ? clamp((value / max) * 100, 0, 100) : 0;
  return (
    <Box
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[bar, { backgroundColor: colors.line }]}
    >
      <Box style={[bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </Box>
  );
}
