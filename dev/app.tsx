import { platform } from '@coached/app/src/platform/real';
import { registerRootComponent } from 'expo';
import { DevApp } from './app/dev-app.tsx';
import { withStandInPush } from './app/stand-in-push.ts';

const withStandIns = withStandInPush(platform);

registerRootComponent(() => <DevApp platform={withStandIns} />);
