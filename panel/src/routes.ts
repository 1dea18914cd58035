import type { ComponentType } from 'react';
import { replace, type RouteObject } from 'react-router';
import { NotFoundState } from './components/NotFoundState';
import { SIGN_IN_PATH } from './session/redirectToSignIn';
import { AdminLayout } from './shell/AdminLayout';
import { OrganisationLayout } from './shell/OrganisationLayout';
import { RootLayout } from './shell/RootLayout';
import { RouteError } from './shell/RouteError';
import { SessionLayout } from './shell/SessionLayout';
import { SidebarLayout } from './shell/SidebarLayout';

function definePage(
  path: string,
  loadComponent: () => Promise<ComponentType>,
): RouteObject {
  return {
    path,
    lazy: { Component: loadComponent },
    ErrorBoundary: RouteError,
  };
}

/** Below /organisations/:organisationId. */
const organisationRoutes: RouteObject[] = [
  { index: true, Component: () => null, loader: () => replace('overview') },
  definePage(
    'communities',
    async () =>
      (await import('./pages/communities/CommunityListPage')).CommunityListPage,
  ),
  definePage(
    'communities/:communityId',
    async () =>
      (await import('./pages/communities/CommunityPage')).CommunityPage,
  ),
  definePage(
    'team',
    async () => (await import('./pages/team/TeamPage')).TeamPage,
  ),
  definePage(
    'settings',
    async () =>
      (await import('./pages/organisation/SettingsPage')).SettingsPage,
  ),
];

/** Below /admin. */
const adminRoutes: RouteObject[] = [];

const signedInRoutes: RouteObject[] = [
  definePage(
    '',
    async () => (await import('./pages/organisation/StartPage')).StartPage,
  ),
  definePage(
    'register',
    async () =>
      (await import('./pages/organisation/RegisterPage')).RegisterPage,
  ),
  definePage(
    'invitations',
    async () =>
      (await import('./pages/organisation/InvitationsPage')).InvitationsPage,
  ),
  {
    path: 'organisations/:organisationId',
    Component: OrganisationLayout,
    children: organisationRoutes,
  },
  { path: 'admin', Component: AdminLayout, children: adminRoutes },
  { path: '*', Component: NotFoundState },
];

export const routes: RouteObject[] = [
  {
    Component: RootLayout,
    ErrorBoundary: RouteError,
    HydrateFallback: () => null,
    children: [
      definePage(
        SIGN_IN_PATH,
        async () => (await import('./pages/signIn/SignInPage')).SignInPage,
      ),
      {
        Component: SessionLayout,
        children: [{ Component: SidebarLayout, children: signedInRoutes }],
      },
    ],
  },
];
