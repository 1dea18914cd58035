import {
  CommonActions,
  type NavigationAction,
  useNavigation,
} from '@react-navigation/native';
import { renderAsync, cleanupAsync } from '@testing-library/react-native';
import { useEffect } from 'react';
import { App } from '../../src/App';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import type { RootRouteParams } from '../../src/routes';
import { renderComponent } from './renderComponent';
import {
  startRuntime,
  type TestContext,
  type TestOptions,
} from './testRuntime';

/** Launch the whole app. */
export async function renderApp(options?: TestOptions): Promise<TestContext> {
  await cleanupAsync();
  const context = await startRuntime(options);
  await renderAsync(<App runtime={context.runtime} />);
  return context;
}

/** Launch the whole app and navigate to the route `name`. */
export function renderScreen<Name extends keyof RootRouteParams>(
  name: Name,
  params: RootRouteParams[Name],
  options?: TestOptions,
): Promise<TestContext> {
  return renderComponent(
    <>
      <RootNavigator />
      <InitialAction action={CommonActions.navigate(name, params)} />
    </>,
    options,
  );
}

function InitialAction({ action }: { action: NavigationAction }) {
  const navigation = useNavigation();
  useEffect(() => navigation.dispatch(action), [navigation, action]);
  return null;
}
