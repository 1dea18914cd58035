import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'build';
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_MEGABYTES = 8;

/** The flags of the native builds. The source map takes the debug information out of the bytecode. */
const HERMES_RELEASE_FLAGS = ['-O', '-output-source-map'];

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
    [
      ...HERMES_RELEASE_FLAGS,
      '-w',
      '-emit-binary',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  return bytecodePath;
}

function checkBytecodeSize(bytecodePath: string): void {
  const megabytes = statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  console.log(`${bytecodePath}: ${megabytes.toFixed(2)} MB`);
  if (megabytes >= MAX_BYTECODE_MEGABYTES) {
    console.error(
      `${bytecodePath} must be smaller than ${MAX_BYTECODE_MEGABYTES} MB.`,
    );
    process.exitCode = 1;
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  checkBytecodeSize(compileBytecode(platform, buildBundle(platform)));
}
