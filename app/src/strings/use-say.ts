import { type MessageKey, type Say, sayWith } from '@coached/domain/strings/message';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../ui/chips.tsx';

/** Puts a rule's or the server's Message into the user's language. */
export function useSay(): Say {
  const { t } = useTranslation();
  return useMemo(() => sayWith(t), [t]);
}

/** Labels each of some values with the string that `keyOf` names. */
export function useOptions<const Value extends string>(
  values: readonly Value[],
  keyOf: (value: Value) => MessageKey,
): Option<NoInfer<Value>>[] {
  const say = useSay();
  return values.map((value) => ({ value, label: say({ key: keyOf(value) }) }));
}
