import { deburr, once } from 'es-toolkit';

const LOCALES = 'en-US en-GB de fr es es-MX pt it nl tr pl ru uk sv da nb ca ro'.split(' ');

export function lettersOf(written: string): string[] {
  return (
    deburr(written)
      .toLowerCase()
      .match(/\p{L}{3,}/gu) ?? []
  );
}

const monthsByName = once(() => {
  const months = new Map<string, number>();
  const styles = (['short', 'long'] as const).flatMap((month) => [
    { month },
    { month, day: 'numeric' } as const,
  ]);
  for (const locale of LOCALES) {
    for (const style of styles) {
      const format = new Intl.DateTimeFormat(locale, { ...style, timeZone: 'UTC' });
      for (let month = 1; month <= 12; month += 1) {
        const [name] = lettersOf(format.format(Date.UTC(2000, month - 1)));
        if (name && !months.has(name)) months.set(name, month);
      }
    }
  }
  return months;
});

/** The month that a date names in words. A weekday comes before it, and may look like one. */
export function monthNamedIn(names: readonly string[]): number | undefined {
  return names.map((name) => monthsByName().get(name)).findLast(Boolean);
}
