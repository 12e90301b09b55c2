/** A phone has no keyboard shortcuts. */
export function useShortcut(_keys: string, _run: () => void): void {}
