/** A file's text, made fit to store. */
export function clipped(words: string, maxLength: number): string {
  return words.replaceAll('\0', '').slice(0, maxLength).toWellFormed().trim();
}
