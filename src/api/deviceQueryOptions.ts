/** For a query that reads the device: it runs offline, on every return to the app, and is not stored. */
export const DEVICE_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: 0,
  meta: { isPersisted: false },
} as const;
