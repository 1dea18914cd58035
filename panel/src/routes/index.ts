import { replace, type RouteObject } from 'react-router';
import { NotFoundState } from '../components/NotFoundState';
import { StartPage } from '../pages/organisation/StartPage';
import { prefetchSelectedOverview } from '../pages/overview/overviewQueries';
import { SIGN_IN_PATH } from '../session/redirectToSignIn';
import { prefetchSession } from '../session/sessionQueries';
import { AdminLayout } from '../shell/AdminLayout';
import { OrganisationLayout } from '../shell/OrganisationLayout';
import { RootLayout } from '../shell/RootLayout';
import { RouteError } from '../shell/RouteError';
import { SessionLayout } from '../shell/SessionLayout';
import { SidebarLayout } from '../shell/SidebarLayout';
import { definePage, definePrefetch } from './definePage';
import { organisationRoutes } from './organisationRoutes';

/** Below /admin. */
const adminRoutes: RouteObject[] = [
  { index: true, Component: () => null, loader: () => replace('verification') },
  definePage(
    'verification',
    async () =>
      (await import('../pages/admin/VerificationPage')).VerificationPage,
  ),
  definePage(
    'reports',
    async () => (await import('../pages/admin/ReportsPage')).ReportsPage,
  ),
  definePage(
    'grants',
    async () =>
      (await import('../pages/resources/grants/CuratedGrantsPage'))
        .CuratedGrantsPage,
  ),
  definePage(
    'accounts',
    async () => (await import('../pages/admin/AccountsPage')).AccountsPage,
  ),
];

const signedInRoutes: RouteObject[] = [
  {
    index: true,
    Component: StartPage,
    ...definePrefetch(prefetchSelectedOverview),
  },
  definePage(
    'register',
    async () =>
      (await import('../pages/organisation/RegisterPage')).RegisterPage,
  ),
  definePage(
    'invitations',
    async () =>
      (await import('../pages/organisation/InvitationsPage')).InvitationsPage,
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
        async () => (await import('../pages/signIn/SignInPage')).SignInPage,
      ),
      {
        ...definePrefetch(prefetchSession),
        Component: SessionLayout,
        children: [{ Component: SidebarLayout, children: signedInRoutes }],
      },
    ],
  },
];
