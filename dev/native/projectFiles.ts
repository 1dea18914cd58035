import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { readFileSync as readPlistFile } from 'simple-plist';

// Every path below is relative to this directory.
const ROOT_DIRECTORY = path.join(__dirname, '../..');

export const IOS_DIRECTORIES = [
  'ios/Damla',
  'ios/DamlaWatch',
  'ios/DamlaWidgets',
  'ios/Shared',
];

export const ANDROID_DIRECTORIES = [
  'android/app/src',
  'android/shared',
  'android/wear/src',
];

export const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

export function hasFile(filePath: string): boolean {
  return existsSync(path.resolve(ROOT_DIRECTORY, filePath));
}

export function readText(filePath: string): string {
  return readFileSync(path.resolve(ROOT_DIRECTORY, filePath), 'utf8');
}

export function readPlist(filePath: string): Record<string, unknown> {
  return readPlistFile(path.resolve(ROOT_DIRECTORY, filePath));
}

export function listFiles(directories: string[], pattern: RegExp): string[] {
  return directories.flatMap(directory =>
    readdirSync(path.resolve(ROOT_DIRECTORY, directory), { recursive: true })
      .map(name => `${directory}/${name}`)
      .filter(filePath => pattern.test(filePath)),
  );
}

/** Return the concatenated contents of the matching files. */
export function readFiles(directories: string[], pattern: RegExp): string {
  return listFiles(directories, pattern).map(readText).join('\n');
}

/** Return the distinct values of the first group of `pattern`, sorted. Throws if there is none. */
export function findMatches(text: string, pattern: RegExp): string[] {
  const values = [...text.matchAll(pattern)].map(match => match[1]);
  if (values.length === 0) {
    throw new Error(`The pattern ${pattern} has no match.`);
  }
  return [...new Set(values)].sort();
}

/** Return the command's standard output. Throws on a non-zero exit code. */
export function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
