import { replace, type RouteObject } from 'react-router';
import { prefetchEvent } from '../pages/event/eventQueries';
import { OverviewPage } from '../pages/overview/OverviewPage';
import { prefetchOverview } from '../pages/overview/overviewQueries';
import { BrandLayout } from '../shell/BrandLayout';
import { RouteError } from '../shell/RouteError';
import { definePage, definePrefetch } from './definePage';

const loadFormPages = () => import('../pages/opportunities/form/formPages');

const brandRoutes: RouteObject[] = [
  definePage(
    'brand',
    async () => (await import('../pages/giving/brand/BrandPage')).BrandPage,
  ),
  definePage(
    'products',
    async () =>
      (await import('../pages/giving/products/ProductsPage')).ProductsPage,
  ),
  definePage(
    'products/import',
    async () =>
      (await import('../pages/giving/imports/ProductImportPage'))
        .ProductImportPage,
  ),
  definePage(
    'sales',
    async () => (await import('../pages/giving/donations/SalesPage')).SalesPage,
  ),
  definePage(
    'sales/import',
    async () =>
      (await import('../pages/giving/imports/SalesImportPage')).SalesImportPage,
  ),
];

/** Below /organisations/:organisationId. */
export const organisationRoutes: RouteObject[] = [
  { index: true, Component: () => null, loader: () => replace('overview') },
  // Most visits start here, so its code is in the entry chunk.
  {
    path: 'overview',
    Component: OverviewPage,
    ErrorBoundary: RouteError,
    ...definePrefetch(prefetchOverview),
  },
  definePage(
    'listings',
    async () =>
      (await import('../pages/opportunities/ListingsPage')).ListingsPage,
  ),
  definePage(
    'listings/:listingId',
    async () =>
      (await import('../pages/opportunities/ListingPage')).ListingPage,
  ),
  definePage(
    'listings/new',
    async () => (await loadFormPages()).NewListingPage,
  ),
  definePage(
    'listings/:listingId/edit',
    async () => (await loadFormPages()).EditListingPage,
  ),
  definePage(
    'listings/:listingId/duplicate',
    async () => (await loadFormPages()).DuplicateListingPage,
  ),
  definePage(
    'events',
    async () => (await import('../pages/opportunities/EventsPage')).EventsPage,
  ),
  {
    ...definePage(
      'events/:eventId',
      async () => (await import('../pages/event/EventPage')).EventPage,
    ),
    ...definePrefetch(prefetchEvent),
  },
  definePage('events/new', async () => (await loadFormPages()).NewEventPage),
  definePage(
    'events/:eventId/edit',
    async () => (await loadFormPages()).EditEventPage,
  ),
  definePage(
    'events/:eventId/duplicate',
    async () => (await loadFormPages()).DuplicateEventPage,
  ),
  definePage(
    'applicants',
    async () =>
      (await import('../pages/opportunities/applicants/ApplicantsPage'))
        .ApplicantsPage,
  ),
  definePage(
    'certificates',
    async () =>
      (await import('../pages/certificates/CertificatesPage')).CertificatesPage,
  ),
  definePage(
    'communities',
    async () =>
      (await import('../pages/communities/CommunityListPage'))
        .CommunityListPage,
  ),
  definePage(
    'communities/:communityId',
    async () =>
      (await import('../pages/communities/CommunityPage')).CommunityPage,
  ),
  { Component: BrandLayout, children: brandRoutes },
  definePage(
    'donations',
    async () =>
      (await import('../pages/giving/donations/DonationsPage')).DonationsPage,
  ),
  definePage(
    'payouts',
    async () =>
      (await import('../pages/giving/payouts/PayoutsPage')).PayoutsPage,
  ),
  definePage(
    'payouts/:payoutId',
    async () =>
      (await import('../pages/giving/payouts/StatementPage')).StatementPage,
  ),
  definePage(
    'grants',
    async () =>
      (await import('../pages/resources/grants/GrantsPage')).GrantsPage,
  ),
  definePage(
    'grants/:grantId',
    async () => (await import('../pages/resources/grants/GrantPage')).GrantPage,
  ),
  definePage(
    'library',
    async () =>
      (await import('../pages/resources/library/LibraryPage')).LibraryPage,
  ),
  definePage(
    'proposals',
    async () =>
      (await import('../pages/resources/proposals/ProposalListPage'))
        .ProposalListPage,
  ),
  definePage(
    'proposals/:proposalId',
    async () =>
      (await import('../pages/resources/proposals/editor/EditorPage'))
        .EditorPage,
  ),
  definePage(
    'proposals/:proposalId/print',
    async () =>
      (await import('../pages/resources/proposals/print/PrintPage')).PrintPage,
  ),
  definePage(
    'team',
    async () => (await import('../pages/team/TeamPage')).TeamPage,
  ),
  definePage(
    'settings',
    async () =>
      (await import('../pages/organisation/SettingsPage')).SettingsPage,
  ),
];
