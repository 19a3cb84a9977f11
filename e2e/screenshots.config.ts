import { defineConfig } from '@playwright/test';
import { DEVICE_SIZES, type DeviceSizeName } from '../dev/preview/deviceSizes';
import { createProject, SHARED_CONFIG } from './harness/config';

export default defineConfig(SHARED_CONFIG, {
  testDir: 'scenes',
  testMatch: '*.scenes.ts',
  use: { contextOptions: { reducedMotion: 'reduce' }, deviceScaleFactor: 2 },
  projects: (Object.keys(DEVICE_SIZES) as DeviceSizeName[]).map(createProject),
});
