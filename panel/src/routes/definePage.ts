import type { ComponentType } from 'react';
import { type Params, type RouteObject } from 'react-router';
import { RouteError } from '../shell/RouteError';

export function definePage(
  path: string,
  loadComponent: () => Promise<ComponentType>,
): RouteObject {
  return {
    path,
    lazy: { Component: loadComponent },
    ErrorBoundary: RouteError,
  };
}

/** Start a route's requests in parallel with its chunk. The navigation does not await them. */
export function definePrefetch(
  prefetchQueries: (params: Params) => void,
): Pick<RouteObject, 'loader' | 'shouldRevalidate'> {
  return {
    loader({ params }) {
      prefetchQueries(params);
    },
    shouldRevalidate: () => false,
  };
}
