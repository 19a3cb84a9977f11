import { defineConfig } from '@playwright/test';
import { createProject, SHARED_CONFIG } from './harness/config';

export default defineConfig(SHARED_CONFIG, {
  testDir: 'scenes',
  testMatch: '*.scenes.ts',
  use: { contextOptions: { reducedMotion: 'reduce' }, deviceScaleFactor: 2 },
  projects: [createProject('small'), createProject('phone'), createProject('tablet')],
});
