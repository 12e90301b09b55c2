import { fileURLToPath } from 'node:url';

/** Holds each clip and poster, under its exercise's id. */
export const MEDIA_FOLDER = fileURLToPath(new URL('../media', import.meta.url));
