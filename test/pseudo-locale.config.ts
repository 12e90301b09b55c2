import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import journeys from './journeys.config.ts';
import { copy } from './language/build.ts';

export default defineConfig(journeys, {
  testDir: 'language',
  testMatch: 'pseudo-locale.ts',
  globalSetup: './language/build.ts',
  use: { viewport: { width: 360, height: 740 }, webRoot: join(copy, 'dist') },
});
