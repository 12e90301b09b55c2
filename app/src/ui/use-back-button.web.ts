/** A browser's Back is the browser's own. */
export function useBackButton(): void {}
