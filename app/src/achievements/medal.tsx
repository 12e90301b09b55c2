import type { Milestone } from '@coached/domain/achievements/badge';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Circle, Path, Polygon, Svg, Text } from 'react-native-svg';
import { FONT_FAMILY, useColors } from '../ui/theme.ts';

const POINTS = 14;

const ROSETTE = range(POINTS * 2)
  .map((step) => {
    const radius = step % 2 === 0 ? 37 : 32;
    const angle = (step * Math.PI) / POINTS;
    return `${50 + radius * Math.sin(angle)},${42 - radius * Math.cos(angle)}`;
  })
  .join(' ');

export function Medal({
  milestone,
  earned,
  size = 72,
}: {
  milestone: Milestone;
  earned: boolean;
  size?: number;
}): ReactNode {
  const colors = useColors();
  const metal = earned ? colors.gold : colors.line;
  const ink = earned ? colors.gold : colors.muted;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path
        d="M32 62 20 92l14-4 8 11 10-30zM68 62l12 30-14-4-8 11-10-30z"
        fill={earned ? colors.accent : colors.line}
      />
      <Polygon
        points={ROSETTE}
        fill={metal}
        stroke={metal}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Circle cx={50} cy={42} r={27} fill={earned ? colors.goldSoft : colors.card} />
      <Circle cx={50} cy={42} r={23} fill="none" stroke={metal} strokeWidth={1} />
      <Text
        x={50}
        y={50}
        textAnchor="middle"
        fontFamily={FONT_FAMILY}
        fontSize={22}
        fontWeight="800"
        fill={ink}
      >
        {milestone.threshold}
      </Text>
    </Svg>
  );
}
