import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { App } from '../../src/App';
import { createAppRuntime } from '../../src/runtime';
import { createBrowserFakes } from './browserFakes';
import { NotificationBanner } from './NotificationBanner';
import type { PreviewHandle } from './previewHandle';

// @gorhom/bottom-sheet calls this method, which react-native-web has under its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// react-native-web has this method only without options.
Object.assign(AccessibilityInfo, {
  announceForAccessibilityWithOptions:
    AccessibilityInfo.announceForAccessibility,
});

function PhoneApp({ fakes, runtime }: PreviewHandle) {
  const dir = useStore(
    fakes.localization.store,
    state => state.layoutDirection,
  );

  const { fontScale } = useStore(fakes.textScaling.store);

  // Modals render outside the root view.
  useEffect(() => {
    document.dir = dir;
    document.body.style.setProperty('--font-scale', String(fontScale));
  }, [dir, fontScale]);

  // react-native-web resolves start and end from the nearest `dir` prop.
  return (
    <View {...{ dir }} style={styles.root}>
      <App runtime={runtime} />
      <NotificationBanner fakes={fakes} />
    </View>
  );
}

export async function createPhoneApp(): Promise<ReactElement> {
  const fakes = createBrowserFakes();
  window.preview = { fakes, runtime: await createAppRuntime(fakes) };
  window.parent.postMessage('preview-ready');
  return <PhoneApp {...window.preview} />;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
