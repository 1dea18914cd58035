import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { RootRouteParams } from './routes';

type Destination = {
  [Name in keyof RootRouteParams]: [name: Name, params: RootRouteParams[Name]];
}[keyof RootRouteParams];

/** The screen of each voice and launcher shortcut. */
const SHORTCUT_ROUTES: Record<string, Destination> = {
  blood: ['Tabs', { screen: 'Blood' }],
  tickets: ['TicketList', undefined],
  events: ['Tabs', { screen: 'Events' }],
  checkin: ['Checkin', {}],
};

export const SHORTCUT_NAMES = Object.keys(SHORTCUT_ROUTES);

/** The screen of each kind of item that a link, a notification or a list can open. */
const ITEM_ROUTES = {
  application: applicationId => ['ApplicationDetail', { applicationId }],
  'blood-request': requestId => ['BloodRequestDetail', { requestId }],
  certificate: certificateId => ['CertificateDetail', { certificateId }],
  donation: donationId => ['DonationDetail', { donationId }],
  badge: codeOrId => ['BadgeDetail', { codeOrId }],
  community: communityId => ['CommunityDetail', { communityId }],
  event: eventId => ['EventDetail', { eventId }],
  invite: code => ['CommunityInvite', { code }],
  listing: listingId => ['ListingDetail', { listingId }],
  notification: () => ['Inbox', undefined],
  organisation: organisationId => ['OrganisationDetail', { organisationId }],
  shortcut: name => SHORTCUT_ROUTES[name],
  'staff-checkin': eventId => ['StaffCheckin', { eventId }],
} satisfies Record<string, (id: string) => Destination>;

export type ItemType = keyof typeof ITEM_ROUTES;

export const ITEM_TYPES = Object.keys(ITEM_ROUTES) as ItemType[];

function createOpenAction(
  { routes, index }: NavigationState,
  type: ItemType,
  id: string,
): NavigationAction {
  const [name, params] = ITEM_ROUTES[type](id);
  if (type === 'shortcut') {
    // A nested navigator ignores a `params` object that it has already handled.
    return CommonActions.navigate(name, { ...params }, { pop: true });
  }
  const focusedRoute = routes[index];
  // `navigate` would replace the other item, and Back could not return to it.
  const isOtherItemOpen =
    params !== undefined &&
    focusedRoute.name === name &&
    !Object.values(focusedRoute.params ?? {}).includes(id);
  return isOtherItemOpen
    ? StackActions.push(name, params)
    : CommonActions.navigate(name, params);
}

/** Return a function that opens an item's screen. Outside React, use `IncomingLinks.openItem`. */
export function useOpenItem(): (type: ItemType, id: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (type, id) =>
      navigation.dispatch(state => createOpenAction(state, type, id)),
    [navigation],
  );
}
