import { defineConfig } from '@playwright/test';
import { createProject, SHARED_CONFIG } from './e2e/harness/config';

export default defineConfig(SHARED_CONFIG, {
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  projects: [createProject('phone'), createProject('tablet')],
});
