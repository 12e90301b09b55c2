import { availableParallelism } from 'node:os';
import { getDefaultConfig } from 'expo/metro-config';

const config = getDefaultConfig(process.cwd());

// Left alone, Metro would use only one of two cores.
config.maxWorkers = availableParallelism();

// On the web a module runs when it is first used, so starting does not pay for screens that stay shut.
// A phone must run them all, since it defines its background tasks with no screen open.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

export default config;
