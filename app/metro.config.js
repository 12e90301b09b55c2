import { getDefaultConfig } from 'expo/metro-config';

const config = getDefaultConfig(process.cwd());

// A module runs when it is first used, so starting up does not pay for screens that stay shut.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

export default config;
