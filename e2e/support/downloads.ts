import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

/** Return the local path of the file that `startDownload` makes `page` save. */
export async function captureDownload(
  page: Page,
  startDownload: () => Promise<void>,
): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    startDownload(),
  ]);
  return download.path();
}

export function extractPdfText(pdfPath: string): string {
  return execFileSync('pdftotext', [pdfPath, '-'], { encoding: 'utf8' });
}
