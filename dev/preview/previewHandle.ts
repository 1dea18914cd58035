import type { StoreApi } from 'zustand/vanilla';
import type { AppRuntime } from '../../src/runtime';
import type { FakeServices } from '../fakes';

/** What the dev controls and Playwright use to drive the app. */
export interface PreviewHandle {
  fakes: FakeServices;
  runtime: AppRuntime;
}

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}

export type FakeStore = StoreApi<Record<string, unknown>>;

/** Return the service name and store of every fake that has state. */
export function getFakeStores(fakes: FakeServices): [string, FakeStore][] {
  return Object.entries(
    fakes as unknown as Record<string, { store?: FakeStore }>,
  ).flatMap(([name, { store }]) => (store ? [[name, store]] : []));
}
