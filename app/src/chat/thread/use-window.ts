import type { ChatMessage } from '@coached/domain/chat/message';
import type { Instant } from '@coached/domain/time/instant';
import { useMemo, useState } from 'react';
import type { History } from '../../sync/use-rows.ts';

const PAGE = 30;
const AFTER_TARGET = 150;

interface Position {
  /** Null where the window starts at the newest page, and once it has been fixed, its first message's time. */
  from: Instant | null;
  /** Set while an old part of the thread is open, so that all that follows it need not be drawn. */
  through: Instant | null;
  target: { id?: string };
}

export interface ThreadWindow extends Pick<Position, 'target'> {
  shown: ChatMessage[];
  isAtLatest: boolean;
  showOlder: () => void;
  /** With no message, goes to the newest. */
  jumpTo: (wanted?: ChatMessage) => void;
}

/** The part of a thread that is drawn. New messages only add to it, so nothing moves under a reader. */
export function useWindow(
  ordered: ChatMessage[],
  { isComplete, loadMore }: Omit<History<'messages'>, 'rows'>,
): ThreadWindow {
  const [{ from, through, target }, setPosition] = useState<Position>({
    from: null,
    through: null,
    target: {},
  });
  const timeAt = (index: number): Instant | null => ordered[Math.max(0, index)]?.sentAt ?? null;
  const newestPage = ordered.length > PAGE ? timeAt(ordered.length - PAGE) : null;
  if (!from && newestPage) setPosition({ from: newestPage, through, target });
  const shown = useMemo(
    () =>
      ordered.filter(({ sentAt }) =>
        sentAt ? (from ?? '') <= sentAt && sentAt <= (through ?? sentAt) : !through,
      ),
    [ordered, from, through],
  );
  return {
    shown,
    target,
    isAtLatest: !through,
    showOlder() {
      const first = shown[0] ? ordered.indexOf(shown[0]) : 0;
      if (first < 2 * PAGE && !isComplete) loadMore();
      if (first > 0) setPosition({ from: timeAt(first - PAGE), through, target });
    },
    jumpTo(wanted) {
      const index = wanted ? ordered.indexOf(wanted) : ordered.length;
      setPosition({
        from: timeAt(index - PAGE),
        through: timeAt(index + AFTER_TARGET),
        target: { id: wanted?.id },
      });
    },
  };
}
