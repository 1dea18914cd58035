import { useLanguage } from '@damla/common/useLanguage';
import { useStore } from 'zustand';
import { useRuntime } from '../runtimeContext';

/** The user's own choices. The theme combines them with the system's settings. */
export function usePreferences() {
  const { store, ...setters } = useRuntime().preferences;
  const { appearance, isMotionReduced } = useStore(store);
  const language = useLanguage();

  return { language, appearance, isMotionReduced, ...setters };
}
