import { english } from '@coached/domain/strings/english';
import { createTranslator } from '@coached/domain/strings/translator';
import { cloneDeepWith, zipObject } from 'es-toolkit';

/** Bulgarian has English's plurals, but its dates have no Latin letter and its numbers no point. */
export const PSEUDO_LOCALE = 'bg';

const ACCENTED = zipObject(
  'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ'.split(''),
  'áƀçðéƒĝĥíĵķļɱñóþǫŕšţúṽŵẋýžÁƁÇÐÉƑĜĤÍĴĶĻṀÑÓÞǪŔŠŢÚṼŴẊÝŽ'.split(''),
);

/** Doubling the vowels makes it about a third longer, as German is. */
function disguise(words: string): string {
  return words.replaceAll(/\{\{.+?\}\}|\$t\(.+?\)|[a-z]/gi, (found) =>
    (ACCENTED[found] ?? found).repeat('aeiou'.includes(found) ? 2 : 1),
  );
}

/** A translator that also knows a made-up language, in which any plain letter is untranslated. */
export function createPseudoTranslator(locale: string): ReturnType<typeof createTranslator> {
  const strings = cloneDeepWith(english, (value) =>
    typeof value === 'string' ? disguise(value) : undefined,
  );
  return createTranslator(locale).addResourceBundle(PSEUDO_LOCALE, 'translation', strings);
}
