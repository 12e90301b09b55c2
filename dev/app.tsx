import { platform } from '@coached/app/src/platform/real';
import { registerRootComponent } from 'expo';
import { DevApp } from './app/dev-app.tsx';
import { withStandInPush } from './app/stand-in-push.ts';
import { withStandInWearables } from './app/stand-in-wearables.ts';

const withStandIns = withStandInWearables(withStandInPush(platform));

registerRootComponent(() => <DevApp platform={withStandIns} />);
