import { memo, type ReactNode } from 'react';
import { G, Line, Path, Text } from 'react-native-svg';
import { FONT_FAMILY, useColors } from '../theme.ts';
import type { ChartPoint, Geometry } from './geometry.ts';

/** Past this many, dots on the line would only thicken it. */
const MAX_DOTS_ON_LINE = 40;

interface Props {
  geometry: Geometry;
  width: number;
  points: readonly ChartPoint[];
  trend: readonly ChartPoint[] | undefined;
  bars: boolean | undefined;
  formatTick: (value: number) => string;
}

/** The part of a chart that stays as it is while a finger moves over it. */
export const Plot = memo(
  ({ geometry, width, points, trend, bars, formatTick }: Props): ReactNode => {
    const colors = useColors();
    const { y } = geometry;
    return (
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {geometry.ticks.map((tick) => (
          <G key={tick}>
            <Line x1={0} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.line} />
            <Text
              x={width + 6}
              y={y(tick) + 4}
              fontFamily={FONT_FAMILY}
              fontSize={12}
              fill={colors.muted}
            >
              {formatTick(tick)}
            </Text>
          </G>
        ))}
        {trend && (
          <Path d={geometry.dots(points)} stroke={colors.outline} strokeWidth={4} opacity={0.7} />
        )}
        {bars ? (
          <Path
            d={geometry.bars(points)}
            stroke={colors.accent}
            strokeWidth={geometry.barWidth}
            strokeLinecap="butt"
          />
        ) : (
          <Path d={geometry.line(trend ?? points)} stroke={colors.accent} strokeWidth={2.5} />
        )}
        {!trend && !bars && points.length <= MAX_DOTS_ON_LINE && (
          <Path d={geometry.dots(points)} stroke={colors.accent} strokeWidth={7} />
        )}
      </G>
    );
  },
);
