import { defineConfig } from '@playwright/test';
import journeys from './journeys.config.ts';

export default defineConfig(journeys, { testDir: 'screens', testMatch: 'draw.ts' });
