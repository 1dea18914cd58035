import { renderAsync, cleanupAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppProviders } from '../../src/AppProviders';
import {
  startRuntime,
  type TestContext,
  type TestOptions,
} from './testRuntime';

/** Render `element` inside the app's providers, without any screen. `screen.rerender` keeps them. */
export async function renderComponent(
  element: ReactElement,
  options?: TestOptions,
): Promise<TestContext> {
  await cleanupAsync();
  const context = await startRuntime(options);
  await renderAsync(element, {
    wrapper: ({ children }) => (
      <AppProviders runtime={context.runtime}>{children}</AppProviders>
    ),
  });
  return context;
}
