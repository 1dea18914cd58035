import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet)\//;

// Babel is slow, so it runs only on files that can contain a worklet.
const WORKLET_SYNTAX =
  /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)|useAnimated|useDerivedValue/;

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
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}
