import { registerRootComponent } from 'expo';
import { App } from './src/app.tsx';
import { platform } from './src/platform/real';

registerRootComponent(() => <App platform={platform} />);
