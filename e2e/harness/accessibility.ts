import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** These assume a web page. They stay on for the console. */
const RULES_OFF_IN_APP = {
  // A phone scrolls by touch, and its screen reader scrolls to the element that it reads.
  'scrollable-region-focusable': { enabled: false },
  // It takes all text in a control for its label, including a badge's count and a card's details.
  'label-content-name-mismatch': { enabled: false },
};

/** Returns one line for each element in which axe finds a serious or critical violation. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  // Unlike a script tag, this is not subject to the page's content security policy.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    appRules =>
      window.axe.run({
        resultTypes: ['violations'],
        iframes: false,
        preload: false,
        rules: 'previewDevice' in window ? appRules : {},
      }),
    RULES_OFF_IN_APP,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}
