import type { Page } from '@playwright/test';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../dev/stack/paths';
import { findSeriousViolations } from './accessibility';
import { expect, type Fixtures, test } from './test';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');
const THEMES = (['light', 'dark'] as const).filter(theme => theme === (process.env.THEME ?? theme));
const MAXIMUM_CAPTURE_COUNT = 6;

type SceneFixtures = Pick<
  Fixtures,
  | 'backend'
  | 'consoleProblems'
  | 'createWarehouse'
  | 'openDevice'
  | 'readSignInCode'
  | 'seed'
  | 'sizeName'
>;

/** Captures until two images in a row are equal, so that no transition is caught halfway. */
async function captureStableImage(page: Page, filePath: string): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
  });
  let previousImage: Buffer | undefined;
  for (let count = 0; count < MAXIMUM_CAPTURE_COUNT; count += 1) {
    const image = await page.screenshot({ path: filePath });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

/**
 * Declares a screenshot. `arrange` brings a device to the state to show, waits until that state is
 * visible, and returns the device.
 */
export function scene(
  name: string,
  arrange: (fixtures: SceneFixtures) => Promise<{ page: Page }>,
): void {
  test(
    name,
    async ({
      backend,
      consoleProblems,
      createWarehouse,
      openDevice,
      readSignInCode,
      seed,
      sizeName,
    }) => {
      const { page } = await arrange({
        backend,
        consoleProblems,
        createWarehouse,
        openDevice,
        readSignInCode,
        seed,
        sizeName,
      });
      // A finger leaves no hover state behind.
      await page.mouse.move(0, 0);
      for (const theme of THEMES) {
        await page.emulateMedia({ colorScheme: theme });
        await captureStableImage(
          page,
          path.join(OUTPUT_DIRECTORY, `${name}.${sizeName}.${theme}.png`),
        );
        expect
          .soft(await findSeriousViolations(page), `axe violations, ${theme} theme`)
          .toEqual([]);
      }
    },
  );
}
