const KEPT_MS = 5000;

// A live region is heard only if it was in the page before its words.
const region = document.body.appendChild(document.createElement('div'));
region.id = 'announcements';
region.ariaLive = 'polite';

export function announce(words: string): void {
  const line = document.createElement('div');
  line.textContent = words;
  region.append(line);
  setTimeout(() => line.remove(), KEPT_MS);
}

export function useAnnounced(): void {}
