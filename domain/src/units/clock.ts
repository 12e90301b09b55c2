/** A length of time as a stopwatch shows it: `0:45`, `12:05`, `1:02:03`. */
export function formatClock(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const parts = hours > 0 ? [hours, minutes, totalSeconds % 60] : [minutes, totalSeconds % 60];
  return parts.map((part, index) => String(part).padStart(index === 0 ? 1 : 2, '0')).join(':');
}

/** Reads plain seconds, or what `formatClock` writes. */
export function parseClock(typed: string): number | undefined {
  const clock = typed.normalize('NFKC').trim();
  if (!/^\d+(:[0-5]\d){0,2}$/.test(clock)) return undefined;
  return clock.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}
