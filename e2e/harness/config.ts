import type { PlaywrightTestConfig, Project } from '@playwright/test';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { DEVICE_SIZES, type DeviceSizeName } from '../../dev/preview/deviceSizes';
import { findChromium } from '../../dev/stack/findChromium';
import { PROJECT_DIRECTORY } from '../../dev/stack/paths';

export const SHARED_CONFIG: PlaywrightTestConfig = {
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  fullyParallel: true,
  // A test spends much of its time waiting, so two workers pay off even on two cores.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
};

export function createProject(name: DeviceSizeName): Project {
  const { width, height } = DEVICE_SIZES[name];
  return { name, use: { viewport: { width, height } } };
}
