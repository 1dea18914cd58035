import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MAX_HTML_LENGTH = 160;

function summariseHtml(html: string): string {
  return html.replace(/ (class|style)="[^"]*"/g, '').slice(0, MAX_HTML_LENGTH);
}

/** Return one line per element with a serious or critical axe violation. */
export async function findAccessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page per analysis, for cross-origin frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], selectors: false, preload: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${summariseHtml(node.html)}`),
    );
}
