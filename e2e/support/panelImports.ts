import type { Panel } from './panel';

/** Choose a CSV file with `lines` on an import page, and wait for its preview or problems. */
export async function chooseImportFile(
  { page }: Panel,
  fileName: string,
  lines: string[],
): Promise<void> {
  await page.locator('input[type=file]').setInputFiles({
    name: fileName,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
  await page.getByRole('heading', { name: fileName }).waitFor();
}
