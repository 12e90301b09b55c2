import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Svg } from 'react-native-svg';
import { facts } from '../../strings/facts.ts';
import { useDates } from '../../time/use-dates.ts';
import { Row, Stack } from '../layout.tsx';
import { Caption } from '../text.tsx';
import { useColors } from '../theme.ts';
import { type ChartPoint, geometryOf } from './geometry.ts';
import { Plot } from './plot.tsx';
import { useScrub } from './use-scrub.ts';

const HEIGHT = 170;
const AXIS_WIDTH = 44;

const styles = StyleSheet.create({
  surface: { height: HEIGHT, touchAction: 'pan-y', userSelect: 'none' },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  ends: { justifyContent: 'space-between', paddingRight: AXIS_WIDTH },
});

interface Props<Point> {
  label: string;
  /** Oldest first. With none, nothing is drawn. */
  points: readonly Point[];
  /** Takes the line, and leaves the points as dots around it. */
  trend?: readonly ChartPoint[];
  /** Draws a bar from zero for each point, as suits a day's total. */
  bars?: boolean;
  /** What to say of the point under the finger, after its date. */
  describe: (point: Point) => string;
  formatTick?: (value: number) => string;
}

/** Values over time. It names the point under the finger, or else the latest. */
export function LineChart<Point extends ChartPoint>({
  label,
  points,
  trend,
  bars,
  describe,
  formatTick,
}: Props<Point>): ReactNode {
  const { language } = useTranslation().i18n;
  const colors = useColors();
  const dates = useDates();
  const [width, setWidth] = useState(0);
  const { format } = useMemo(() => new Intl.NumberFormat(language), [language]);
  const geometry = useMemo(() => {
    const feet = bars ? points.map(({ date }) => ({ date, value: 0 })) : [];
    return geometryOf([...points, ...(trend ?? feet)], width, HEIGHT);
  }, [points, trend, bars, width]);
  const [touched, handlers] = useScrub(
    useMemo(() => points.map(({ date }) => geometry.x(date)), [points, geometry]),
  );
  const index = Math.min(touched ?? Infinity, points.length - 1);
  const [first, point, last] = [points[0], points[index], points.at(-1)];
  if (!first || !point || !last) return null;

  const reading = facts(dates.day(point.date, 'withYear'), describe(point));
  const [x, y] = [geometry.x(point.date), geometry.y(point.value)];
  return (
    <Stack gap={4}>
      <Caption
        color={touched === undefined ? 'muted' : 'text'}
        numberOfLines={1}
        figures
        aria-hidden
      >
        {reading}
      </Caption>
      <View
        {...handlers}
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={points.length}
        aria-valuenow={index + 1}
        aria-valuetext={reading}
        style={styles.surface}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - AXIS_WIDTH)}
      >
        {width > 0 && (
          <Svg aria-hidden width={width + AXIS_WIDTH} height={HEIGHT} style={styles.drawing}>
            <Plot {...{ geometry, width, points, trend, bars }} formatTick={formatTick ?? format} />
            {touched !== undefined && (
              <Line x1={x} x2={x} y1={0} y2={HEIGHT} stroke={colors.outline} />
            )}
            <Circle
              cx={x}
              cy={y}
              r={5}
              fill={colors.card}
              stroke={colors.accent}
              strokeWidth={2.5}
            />
          </Svg>
        )}
      </View>
      {first.date !== last.date && (
        <Row aria-hidden style={styles.ends}>
          <Caption>{dates.day(first.date, 'withYear')}</Caption>
          <Caption>{dates.day(last.date, 'withYear')}</Caption>
        </Row>
      )}
    </Stack>
  );
}
