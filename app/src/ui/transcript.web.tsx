import { zip } from 'es-toolkit';
import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { SCROLLS_BY_KEYBOARD } from './tab-order';
import type { TranscriptProps } from './transcript-props.ts';
import { useHasPainted } from './use-first-screen.ts';

/** So many one-line messages fill a phone. */
const FIRST_SCREEN_ITEMS = 10;

/** A reversed column measures its scrolling from the end, so older items come in without a jump. */
export function Transcript<Item extends { id: string }>({
  label,
  items,
  renderItem,
  target,
  onInSight,
  onStartReached,
}: TranscriptProps<Item>): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const lines = useRef<HTMLDivElement>(null);

  const report = useEffectEvent((ids: string[]) => {
    onInSight(ids);
    if (items.slice(0, 5).some(({ id }) => ids.includes(id))) onStartReached();
  });
  useEffect(() => {
    const inSight = new Map<Element, boolean>();
    const elements = [...(lines.current?.children ?? [])];
    const observer = new IntersectionObserver(
      (entries) => {
        for (const entry of entries) inSight.set(entry.target, entry.isIntersecting);
        report(
          zip(items, elements).flatMap(([{ id }, element]) => (inSight.get(element) ? id : [])),
        );
      },
      { root: frame.current, rootMargin: '-24px 0px' },
    );
    for (const element of elements) observer.observe(element);
    return () => observer.disconnect();
  }, [items]);

  const index = items.findIndex(({ id }) => id === target.id);
  const scroll = useEffectEvent(() => {
    if (target.id) lines.current?.children[index]?.scrollIntoView({ block: 'center' });
    else frame.current?.scrollTo({ top: 0 });
  });
  const hasTarget = index >= 0;
  useLayoutEffect(() => scroll(), [target, hasTarget]);
  const firstDrawn = useHasPainted() || target.id ? 0 : items.length - FIRST_SCREEN_ITEMS;

  return (
    <div
      ref={frame}
      role="log"
      aria-label={label}
      // Older items would be read out as they load.
      aria-live="off"
      tabIndex={SCROLLS_BY_KEYBOARD.tabIndex}
      style={{ display: 'flex', flex: '1 1 0', flexDirection: 'column-reverse', overflowY: 'auto' }}
    >
      <div ref={lines}>
        {items.map((item, place) => (
          <div key={item.id} hidden={place < firstDrawn}>
            {place >= firstDrawn && renderItem(item)}
          </div>
        ))}
      </div>
    </div>
  );
}
