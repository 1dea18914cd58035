import type { StoreApi } from 'zustand/vanilla';

/** A service whose `store` holds its switches and the values that it received. */
export type Fake<Service, State> = Service & { store: StoreApi<State> };
