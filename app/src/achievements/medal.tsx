import {
  BEST_MILESTONES,
  type Milestone,
  STREAK_MILESTONES,
} from '@coached/domain/achievements/badge';
import { range } from 'es-toolkit';
import { type ReactNode, useId } from 'react';
import { Defs, LinearGradient, Path, Polygon, Stop, Svg, Text } from 'react-native-svg';
import { FONT_FAMILY, METALS, useColors } from '../ui/theme.ts';

/** A ring of corners round the medal's middle, taking each radius in turn. */
function outline(corners: number, ...radii: number[]): string {
  return range(corners)
    .map((corner) => {
      const radius = radii[corner % radii.length] ?? 0;
      const angle = (2 * Math.PI * corner) / corners;
      return `${50 + radius * Math.sin(angle)},${44 - radius * Math.cos(angle)}`;
    })
    .join(' ');
}

const RIBBONS = 'M30 64 19 93l14-3 8 10 10-28zM70 64l11 29-14-3-8 10-10-28z';

const BESTS = {
  ladder: BEST_MILESTONES,
  rim: outline(32, 40, 36),
  face: outline(48, 30),
  emblem:
    'M42 23h16v2h5c0 6-2 9-6 10-1 2-3 3-5 4v3h4v3H44v-3h4v-3c-2-1-4-2-5-4-4-1-6-4-6-10h5zM40 27.5c0 2 1 3.5 2 4v-4zM58 27.5v4c1-.5 2-2 2-4z',
};

const STREAKS = {
  ladder: STREAK_MILESTONES,
  rim: outline(6, 41),
  face: outline(6, 34),
  emblem:
    'M50 19c1 7 10 9 10 17a10 10 0 0 1-20 0c0-4 2-6 4-8 0 2 1 3 2 4 0-5 1-9 4-13zM50 34c-2 2-4 4-4 6a4 3.5 0 0 0 8 0c0-2-2-4-4-6z',
};

/** Its shape says what it is for, and its metal how far up that ladder it is. */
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
  const gradient = useId();
  const { ladder, rim, face, emblem } = milestone.type === 'streak' ? STREAKS : BESTS;
  const dull = { shine: colors.line, shade: colors.line, face: colors.card };
  const metal = (earned && METALS[ladder.findIndex(({ id }) => id === milestone.id)]) || dull;
  const ink = earned ? metal.shine : colors.muted;
  const polished = `url(#${gradient})`;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradient} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0.1} stopColor={metal.shine} />
          <Stop offset={0.9} stopColor={metal.shade} />
        </LinearGradient>
      </Defs>
      <Path d={RIBBONS} fill={earned ? colors.accent : colors.fill} />
      <Polygon
        points={rim}
        fill={polished}
        stroke={polished}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Polygon
        points={face}
        fill={metal.face}
        stroke={metal.shine}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path d={emblem} fill={ink} fillRule="evenodd" />
      <Text
        x={50}
        y={63}
        textAnchor="middle"
        fontFamily={FONT_FAMILY}
        fontSize={17}
        fontWeight="800"
        fill={ink}
      >
        {milestone.threshold}
      </Text>
    </Svg>
  );
}
