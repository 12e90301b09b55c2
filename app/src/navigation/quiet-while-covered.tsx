import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { ChangesContext, useClient } from '../sync/use-client.ts';

/** A screen that is out of sight hears of changes to its data only when it comes back. */
export function QuietWhileCovered({ children }: { children: ReactNode }): ReactNode {
  const client = useClient();
  const { addListener, isFocused } = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [
        client.subscribe(() => isFocused() && listener()),
        addListener('focus', listener),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [addListener, client, isFocused],
  );
  return <ChangesContext value={subscribe}>{children}</ChangesContext>;
}
