import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { omitBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { Destination } from './define.ts';
import type { screens, tabs } from './screens.ts';

/** The ways to move about the app. */
export interface Go {
  /** Opens a screen over this one. If it is this one, only its parameters change. */
  to(...destination: Destination<typeof screens>): void;
  /** Opens a screen in place of this one, so that Back skips it. */
  instead(...destination: Destination<typeof screens>): void;
  /** Goes back to a screen that is open under this one, or else opens it. */
  backTo(...destination: Destination<typeof screens>): void;
  /** Closes whatever is open over the tabs, and shows one. */
  toTab(...destination: Destination<typeof tabs>): void;
  back(): void;
}

/** A parameter that is undefined would be written into the URL as that word. */
function given(params: object = {}): object {
  return omitBy(params, (value) => value === undefined);
}

export function useGo(): Go {
  const { dispatch, goBack } = useNavigation();
  return useMemo(
    () => ({
      to: (name: string, params?: object) => dispatch(CommonActions.navigate(name, given(params))),
      instead: (name: string, params?: object) =>
        dispatch(StackActions.replace(name, given(params))),
      backTo: (name: string, params?: object) =>
        dispatch(CommonActions.navigate(name, given(params), { pop: true })),
      toTab: (screen: string, params?: object) =>
        dispatch(CommonActions.navigate('Tabs', { screen, params: given(params) }, { pop: true })),
      back: () => goBack(),
    }),
    [dispatch, goBack],
  );
}
