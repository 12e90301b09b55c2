import type { TFunction } from 'i18next';
import type { english } from './english.ts';

type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Key extends `${infer Stem}_${'one' | 'other'}`
      ? Stem
      : Key
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = Paths<typeof english>;

/** Something to tell a person, before it is put into their language. */
export type Message = {
  key: MessageKey;
  values?: Record<string, string | number>;
};

/** Puts a message into someone's language. */
export type Say = (message: Message) => string;

export function sayWith(t: TFunction): Say {
  return ({ key, values = {} }) => t(key, values);
}

export function message(key: MessageKey, values?: Message['values']): Message {
  return values ? { key, values } : { key };
}
