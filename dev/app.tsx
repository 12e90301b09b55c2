import { platform } from '@coached/app/src/platform/real';
import { registerRootComponent } from 'expo';
import { DevApp } from './app/dev-app.tsx';

registerRootComponent(() => <DevApp platform={platform} />);
