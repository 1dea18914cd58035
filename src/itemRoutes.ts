import {
  CommonActions,
  type NavigationAction,
  useNavigation,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { RootRouteParams } from './routes';

type Destination = {
  [Name in keyof RootRouteParams]: [name: Name, params: RootRouteParams[Name]];
}[keyof RootRouteParams];

/** The screen of each kind of item that a link, a notification or a list can open. */
const ITEM_ROUTES = {
  application: applicationId => ['ApplicationDetail', { applicationId }],
  certificate: certificateId => ['CertificateDetail', { certificateId }],
  listing: listingId => ['ListingDetail', { listingId }],
  organisation: organisationId => ['OrganisationDetail', { organisationId }],
} satisfies Record<string, (id: string) => Destination>;

export type ItemType = keyof typeof ITEM_ROUTES;

export const ITEM_TYPES = Object.keys(ITEM_ROUTES) as ItemType[];

function createOpenAction(type: ItemType, id: string): NavigationAction {
  const [name, params] = ITEM_ROUTES[type](id);
  return CommonActions.navigate(name, params);
}

/** Return a function that opens an item's screen. Outside React, use `IncomingLinks.openItem`. */
export function useOpenItem(): (type: ItemType, id: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (type, id) => navigation.dispatch(createOpenAction(type, id)),
    [navigation],
  );
}
