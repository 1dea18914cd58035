import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReportedItemType } from './api/generated';

export type TabRouteParams = {
  Discover: undefined;
  Events: undefined;
  Blood: undefined;
  Give: undefined;
  Me: undefined;
};

type SignInRouteParams = {
  Intro: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  SignInLink: { token: string };
};

type OnboardingRouteParams = {
  ProfileSetup: undefined;
  BloodTypeStep: undefined;
  LocationStep: undefined;
  NotificationStep: undefined;
};

type InboxRouteParams = {
  Inbox: undefined;
  AlertPreferences: undefined;
};

type ModerationRouteParams = {
  ReportForm: { itemType: ReportedItemType; itemId: string };
  BlockedUsers: undefined;
};

type BloodRouteParams = {
  BloodRequestDetail: { requestId: string };
  BloodRequestForm: { repostedRequestId: string } | undefined;
  BloodRequestPublished: { requestId: string };
  BloodRequestEdit: { requestId: string };
  BloodRequestHistory: undefined;
};

type DiscoverRouteParams = {
  ListingDetail: { listingId: string };
  OrganisationDetail: { organisationId: string };
  ApplicationForm: { listingId: string };
  ApplicationSent: { listingId: string };
  ApplicationList: undefined;
  ApplicationDetail: { applicationId: string };
};

type EventsRouteParams = {
  EventDetail: { eventId: string };
  TicketList: undefined;
};

export interface CheckinResult {
  eventId: string;
  /** A scan's status, `other_event`, or `requested` after ticket code entry. */
  status: string;
  payload?: string;
  method?: 'qr' | 'nfc';
  awardedPoints?: number;
}

type CheckinRouteParams = {
  /** Without `eventId`, the scanner accepts the code of any event. */
  Checkin: { eventId?: string };
  CheckinResult: CheckinResult;
  StaffCheckin: { eventId: string };
  TicketScanner: { eventId: string };
  AttendeeList: { eventId: string; isSearching?: boolean };
  CheckinCode: { eventId: string };
  CheckinTags: { eventId: string };
};

type MeRouteParams = {
  PointsHistory: undefined;
  VolunteerCard: undefined;
  BadgeList: undefined;
  BadgeDetail: { codeOrId: string };
  Recap: { period?: string };
  ImpactMap: undefined;
  /** `scope` is `city`, `communities` or a community's id. */
  Leaderboard: { scope?: string; period?: 'month' | 'all_time' };
  CommunityList: undefined;
  CommunityJoinForm: undefined;
  CommunityInvite: { code: string };
  CommunityDetail: { communityId: string };
  CertificateList: undefined;
  CertificateDetail: { certificateId: string };
};

type SettingsRouteParams = {
  Preferences: undefined;
  ProfileForm: undefined;
  BloodTypeForm: undefined;
  DeleteAccount: undefined;
};

type GiveRouteParams = {
  BrandList: undefined;
  BrandDetail: { brandId: string };
  ProductCompare: undefined;
  DonationList: undefined;
  DonationDetail: { donationId: string };
  GivingGuide: undefined;
};

export type RootRouteParams = {
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
} & SignInRouteParams &
  InboxRouteParams &
  ModerationRouteParams &
  BloodRouteParams &
  OnboardingRouteParams &
  SettingsRouteParams &
  DiscoverRouteParams &
  GiveRouteParams &
  EventsRouteParams &
  CheckinRouteParams &
  MeRouteParams;

/** A screen's props: `route.params`, and a `navigation` that has `replace` and `popTo`. */
export type ScreenProps<RouteName extends keyof RootRouteParams> =
  NativeStackScreenProps<RootRouteParams, RouteName>;

declare global {
  // Types every `useNavigation()` call.
  namespace ReactNavigation {
    interface RootParamList extends RootRouteParams {}
  }
}
