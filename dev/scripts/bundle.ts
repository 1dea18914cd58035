import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'build';
const BYTES_PER_MEGABYTE = 1_000_000;

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermesCompilerPath(): string {
  const compilerPath = HERMES_COMPILER_PATHS[process.platform];
  if (!compilerPath) {
    throw new Error(
      `hermes-compiler has no binary for platform=${process.platform}.`,
    );
  }
  return path.resolve('node_modules/hermes-compiler/hermesc', compilerPath);
}

/** Bundles without minification, as the native release builds do for Hermes. */
function buildBundle(platform: string): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
    ],
    { stdio: 'inherit' },
  );
  return bundlePath;
}

function compileBytecode(platform: string, bundlePath: string): string {
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  execFileSync(
    getHermesCompilerPath(),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return bytecodePath;
}

function printFileSize(filePath: string): void {
  const megabytes = statSync(filePath).size / BYTES_PER_MEGABYTE;
  console.log(`${filePath}: ${megabytes.toFixed(2)} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  const bytecodePath = compileBytecode(platform, bundlePath);
  printFileSize(bundlePath);
  printFileSize(bytecodePath);
}
