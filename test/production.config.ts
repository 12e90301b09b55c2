import { defineConfig } from '@playwright/test';
import journeys from './journeys.config.ts';

export default defineConfig(journeys, { testDir: 'production', timeout: 1_200_000 });
