import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Plugin } from 'vite';

const CACHE_DIRECTORY = 'node_modules/.cache/preview-worklets';

const WORKLET_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet)\//;

const WORKLET_SYNTAX =
  /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)|useAnimated|useDerivedValue/;

async function transformWorklets(
  code: string,
  filename: string,
): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: ['jsx', 'typescript'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ?? code;
}

/** Without the cache, Babel takes nine tenths of a build. */
async function transformCached(
  code: string,
  filename: string,
): Promise<string> {
  const cachePath = path.join(
    CACHE_DIRECTORY,
    createHash('sha256').update(code).digest('hex'),
  );
  if (!existsSync(cachePath)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(cachePath, await transformWorklets(code, filename));
  }
  return readFileSync(cachePath, 'utf8');
}

/** Applies the Babel plugin that Metro applies, which Reanimated requires. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: WORKLET_SYNTAX },
      async handler(code, filename) {
        if (
          filename.includes('node_modules') &&
          !WORKLET_PACKAGES.test(filename)
        ) {
          return null;
        }
        return { code: await transformCached(code, filename), map: null };
      },
    },
  };
}
