/* eslint-env jest */

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Each export becomes a host element, because the real shapes are slow to load and to render.
jest.mock(
  'react-native-svg',
  () => new Proxy({}, { get: (_target, name) => `Svg.${String(name)}` }),
);

// React captures a stack trace for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// Configured on import, because loading the renderer would dominate a test that does not use it.
jest.mock('@testing-library/react-native', () => {
  // Registered first: the library's own cleanup lets timers update the tree outside act().
  global.afterEach(() => library.cleanupAsync());

  const library = jest.requireActual('@testing-library/react-native');
  // The first render of a screen also evaluates its modules.
  library.configure({ asyncUtilTimeout: 15_000 });
  return library;
});

// The cache's garbage-collection timers must not keep Jest's process alive.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer),
});
