const KEPT_MS = 5000;

/** `Root` draws it, since a live region is heard only if it was in the page before its words. */
export const LIVE_REGION = { id: 'announcements', 'aria-live': 'polite' } as const;

export function announce(words: string): void {
  const line = document.createElement('p');
  line.textContent = words;
  document.getElementById(LIVE_REGION.id)?.append(line);
  setTimeout(() => line.remove(), KEPT_MS);
}

export function useAnnounced(): void {}
