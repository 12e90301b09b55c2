import { defineDraft } from '@coached/client/store/drafts';
import { runningWorkout } from '@coached/client/workouts/player';
import {
  getFocusedRouteNameFromRoute,
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent } from 'react';
import { useGo } from '../../navigation/use-go.ts';
import { usePlatform } from '../../platform/platform.ts';
import { useClient } from '../../sync/use-client.ts';

/** Still true at the next start if the app was killed with the player on screen. */
const playerIsOpen = defineDraft<boolean>('player-is-open');

/** While the player is on screen, the screen stays awake and the app will reopen on it. */
export function useStayOpen(isRunning: boolean): void {
  const client = useClient();
  const { network } = usePlatform();
  const isOpen = useIsFocused() && isRunning;
  useEffect(() => {
    if (!isOpen) return undefined;
    // Both are comforts that may be refused, on a low battery say, and the workout goes on.
    const remember = (value: boolean): void =>
      void client.command((command) => command.setDraft(playerIsOpen, value)).catch(noop);
    const stayAwake = (): void => void activateKeepAwakeAsync().catch(noop);
    remember(true);
    stayAwake();
    // A browser drops the lock whenever the page is hidden.
    const stopWaking = network.onWake(stayAwake);
    return () => {
      stopWaking();
      remember(false);
      deactivateKeepAwake().catch(noop);
    };
  }, [client, network, isOpen]);
}

/** For the tabs: at start-up, returns to the player unless a link leads somewhere else. */
export function useReopenPlayer(): void {
  const client = useClient();
  const go = useGo();
  const navigation = useNavigation();
  const route = useRoute();
  const reopen = useEffectEvent(() => {
    const isHome =
      navigation.isFocused() && (getFocusedRouteNameFromRoute(route) ?? 'Today') === 'Today';
    if (isHome && client.draft(playerIsOpen) && client.draft(runningWorkout)) go.to('Player');
  });
  useEffect(() => reopen(), []);
}
