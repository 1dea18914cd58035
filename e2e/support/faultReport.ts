import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { SCREENSHOT_DIRECTORY } from './environment';

const FAULTS_EXTENSION = '.faults.txt';
const REPORT_PATH = path.join(SCREENSHOT_DIRECTORY, 'report.txt');

/** Store `faults` beside the picture, so that a partial run keeps the other pictures' faults. */
export function saveFaults(screenshotPath: string, faults: string[]): void {
  const faultsPath = screenshotPath.replace(/\.png$/, FAULTS_EXTENSION);
  if (faults.length > 0) {
    writeFileSync(faultsPath, faults.join('\n'));
  } else {
    rmSync(faultsPath, { force: true });
  }
}

/** Playwright's global teardown: list each distinct fault with the pictures that show it. */
export default function writeFaultReport(): void {
  mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });
  const picturesByFault = new Map<string, Set<string>>();
  const fileNames = readdirSync(SCREENSHOT_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  }).filter(fileName => fileName.endsWith(FAULTS_EXTENSION));

  for (const fileName of fileNames) {
    const content = readFileSync(
      path.join(SCREENSHOT_DIRECTORY, fileName),
      'utf8',
    );
    for (const fault of content.split('\n')) {
      const pictures = picturesByFault.get(fault) ?? new Set();
      picturesByFault.set(
        fault,
        pictures.add(fileName.replace(FAULTS_EXTENSION, '')),
      );
    }
  }

  const entries = [...picturesByFault].map(
    ([fault, pictures]) => `${fault}\n  ${[...pictures].join(' ')}\n`,
  );
  writeFileSync(REPORT_PATH, entries.sort().join(''));
  console.log(`${entries.length} distinct faults are listed in ${REPORT_PATH}`);
}
