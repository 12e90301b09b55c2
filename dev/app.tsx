import { platform } from '@coached/app/src/platform/real';
import { registerRootComponent } from 'expo';
import { DevApp } from './app/dev-app.tsx';
import { withStandInPush } from './app/stand-in-push.ts';
import { withStandInWearables } from './app/stand-in-wearables.ts';
import { createPseudoTranslator, PSEUDO_LOCALE } from './src/strings/pseudo.ts';

const withStandIns = {
  ...withStandInWearables(withStandInPush(platform)),
  ...(process.env.EXPO_PUBLIC_PSEUDO_LOCALE && {
    translator: createPseudoTranslator(PSEUDO_LOCALE),
  }),
};

registerRootComponent(() => <DevApp platform={withStandIns} />);
