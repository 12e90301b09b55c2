import type { Day } from '@coached/domain/time/day';
import { DAY_MS } from '@coached/domain/time/instant';
import { extent, nice, ticks } from 'd3-array';
import { curveMonotoneX, line } from 'd3-shape';

/** The value is in the unit shown, so that the axis gets round numbers. */
export interface ChartPoint {
  date: Day;
  value: number;
}

export interface Geometry {
  x(date: Day): number;
  y(value: number): number;
  ticks: number[];
  line(points: readonly ChartPoint[]): string;
  /** Lines of no length, which round caps draw as dots. One path is far cheaper than many circles. */
  dots(points: readonly ChartPoint[]): string;
  /** Lines up from zero, to be drawn `barWidth` thick. */
  bars(points: readonly ChartPoint[]): string;
  barWidth: number;
}

const INSET = 10;
const TICK_COUNT = 3;

/** A range of no width goes to the middle. */
function scale([low, high]: [number, number], from: number, to: number): (value: number) => number {
  return (value) => from + (to - from) * (high > low ? (value - low) / (high - low) : 0.5);
}

export function geometryOf(points: readonly ChartPoint[], width: number, height: number): Geometry {
  const [first = 0, last = 0] = extent(points, ({ date }) => Date.parse(date));
  const [low = 0, high = 0] = extent(points, ({ value }) => value);
  const values = high > low ? nice(low, high, TICK_COUNT) : nice(low - 1, high + 1, TICK_COUNT);
  const across = scale([first, last], INSET, width - INSET);
  const x: Geometry['x'] = (date) => across(Date.parse(date));
  const y = scale(values, height - INSET, INSET);
  const curve = line<ChartPoint>(
    ({ date }) => x(date),
    ({ value }) => y(value),
  ).curve(curveMonotoneX);
  return {
    x,
    y,
    ticks: ticks(...values, TICK_COUNT),
    line: (each) => curve(each) ?? '',
    bars: (each) => each.map(({ date, value }) => `M${x(date)} ${y(0)}V${y(value)}`).join(''),
    barWidth: Math.min(2 * INSET, (0.6 * width * DAY_MS) / (last - first)),
    dots: (each) =>
      each.map(({ date, value }) => `M${x(date).toFixed(1)} ${y(value).toFixed(1)}h0.01`).join(''),
  };
}
