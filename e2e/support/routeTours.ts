import type { ItemType } from '../../src/itemRoutes';
import type { RootRouteParams, TabRouteParams } from '../../src/routes';
import { listApplications, listDonations } from '../generated';
import {
  createEmailAddress,
  createSession,
  createVolunteer,
  type Account,
} from './api';
import { fillRequestForm } from './blood';
import { createCheckinEvent, scanCode } from './checkin';
import { publishListing } from './organisations';
import type { Phone } from './phone';
import type { Translate } from './translations';

type RouteName = keyof (RootRouteParams & TabRouteParams);
type TourData = Awaited<ReturnType<typeof createTourData>>;
type Action = (phone: Phone, t: Translate, data: TourData) => Promise<void>;

interface RouteTour {
  /** Signed out without it. */
  getAccount?: (data: TourData) => Account | Promise<Account>;
  /** In order: each route's actions start on the previous route. */
  actionsByRoute: Partial<Record<RouteName, Action[]>>;
}

export async function createTourData() {
  const sampleVolunteer = await createSession('deniz@example.org');
  const { client } = sampleVolunteer;
  const checkin = await createCheckinEvent();
  const listing = await publishListing(checkin.staff, { city: 'edirne-tr' });
  const itemIds = {
    application: (await listApplications({ client })).data.items[0].id,
    donation: (await listDonations({ client })).data.items[0].id,
    event: checkin.event.id,
    invite: 'WAVE2345',
    listing: listing.id,
    organisation: checkin.staff.organisationId,
    'staff-checkin': checkin.event.id,
  } satisfies Partial<Record<ItemType, string>>;
  return { ...checkin, sampleVolunteer, itemIds };
}

function pressButton(key: string): Action {
  return (phone, t) => phone.getControl(t(key)).first().click();
}

function pressSampleItem(name: string): Action {
  return phone => phone.getControl(name).first().click();
}

function fillField(key: string, text: string): Action {
  return (phone, t) => phone.getControl(t(key), 'textbox').fill(text);
}

function openItem(type: keyof TourData['itemIds']): Action {
  return (phone, _t, { itemIds }) => phone.openItem(type, itemIds[type]);
}

function openTab(name: keyof TabRouteParams): Action {
  return async (phone, t) => {
    // A shortcut closes every screen above the tabs.
    await phone.openItem('shortcut', 'blood');
    await phone.getControl(t(`shell:tabs.${name}`), 'tab').click();
  };
}

const goBack: Action = (phone, t) => phone.goBack(t);

/** Together, the tours open every route of the app. */
export const ROUTE_TOURS: Record<string, RouteTour> = {
  'sign-in': {
    actionsByRoute: {
      Intro: [],
      SignIn: [pressButton('onboarding:intro.continueWithEmail')],
      SignInCode: [
        fillField('onboarding:signIn.emailLabel', createEmailAddress()),
        pressButton('onboarding:signIn.submit'),
      ],
      SignInLink: [phone => phone.openLink('damla://sign-in#token=expired')],
    },
  },
  onboarding: {
    getAccount: () => createSession(createEmailAddress()),
    actionsByRoute: {
      ProfileSetup: [],
      BloodTypeStep: [
        fillField('pickers:profile.nameLabel', 'Ece Demir'),
        pressButton('pickers:city.title'),
        phone => phone.page.getByRole('radio').first().click(),
        pressButton('onboarding:steps.continue'),
      ],
      LocationStep: [pressButton('onboarding:steps.skip')],
      NotificationStep: [pressButton('onboarding:steps.skip')],
    },
  },
  volunteering: {
    getAccount: () => createVolunteer(),
    actionsByRoute: {
      Discover: [openTab('Discover')],
      OrganisationDetail: [openItem('organisation')],
      ListingDetail: [openItem('listing')],
      ReportForm: [pressButton('moderation:report.actions.listing')],
      ApplicationForm: [
        openTab('Discover'),
        openItem('listing'),
        pressButton('discover:listing.apply'),
      ],
      ApplicationSent: [pressButton('discover:form.submit')],
      ApplicationList: [pressButton('discover:applications.title')],
    },
  },
  events: {
    getAccount: data => data.attendee,
    actionsByRoute: {
      Events: [openTab('Events')],
      TicketList: [pressButton('events:tickets.title')],
      EventDetail: [openItem('event')],
      Checkin: [pressButton('events:detail.checkIn')],
      CheckinResult: [
        async (phone, _t, data) => scanCode(phone, await data.createPayload()),
      ],
    },
  },
  staff: {
    getAccount: data => data.staff,
    actionsByRoute: {
      StaffCheckin: [openItem('staff-checkin')],
      AttendeeList: [pressButton('staff:attendees.subtitle')],
      CheckinTags: [goBack, pressButton('staff:tags.subtitle')],
      CheckinCode: [goBack, pressButton('staff:code.subtitle')],
      TicketScanner: [
        openTab('Discover'),
        openItem('staff-checkin'),
        pressButton('staff:scanner.title'),
      ],
    },
  },
  blood: {
    getAccount: () => createVolunteer({ city: 'edirne-tr' }),
    actionsByRoute: {
      Blood: [openTab('Blood')],
      BloodRequestForm: [pressButton('blood:actions.create')],
      BloodRequestPublished: [
        (phone, t) => fillRequestForm(phone, t, 'Tunca Hospital'),
        pressButton('blood:form.review'),
        pressButton('blood:review.publish'),
      ],
      BloodRequestDetail: [pressButton('blood:published.watch')],
      BloodRequestEdit: [pressButton('blood:actions.edit')],
      BloodRequestHistory: [
        openTab('Blood'),
        pressButton('blood:history.title'),
      ],
    },
  },
  giving: {
    getAccount: data => data.sampleVolunteer,
    actionsByRoute: {
      Give: [openTab('Give')],
      ProductCompare: [pressButton('give:compare.search')],
      GivingGuide: [goBack, pressButton('give:guide.title')],
      DonationList: [goBack, pressButton('give:donations.title')],
      BrandList: [goBack, pressButton('give:brands.viewAll')],
      BrandDetail: [pressSampleItem('Patika')],
      DonationDetail: [openItem('donation')],
    },
  },
  impact: {
    getAccount: data => data.sampleVolunteer,
    actionsByRoute: {
      Me: [openTab('Me')],
      Recap: [
        (phone, t) =>
          phone.getControl(t('me:recap.rowTitle', { month: '' })).click(),
      ],
      PointsHistory: [goBack, pressButton('me:points.title')],
      ImpactMap: [goBack, pressButton('me:map.title')],
      Leaderboard: [goBack, pressButton('me:leaderboard.title')],
      VolunteerCard: [goBack, pressButton('wallet:card.title')],
      BadgeList: [goBack, pressButton('me:badges.viewAll')],
      BadgeDetail: [pressButton('common:badges.first_step.name')],
      CertificateList: [openTab('Me'), pressButton('me:certificates.title')],
      CertificateDetail: [pressButton('certificates:status.valid')],
      CommunityList: [openTab('Me'), pressButton('communities:title')],
      CommunityDetail: [pressSampleItem('Campus Volunteers')],
      CommunityJoinForm: [goBack, pressButton('communities:join.title')],
      CommunityInvite: [openItem('invite')],
    },
  },
  account: {
    getAccount: data => data.sampleVolunteer,
    actionsByRoute: {
      Inbox: [pressButton('inbox:title')],
      AlertPreferences: [pressButton('inbox:preferences.title')],
      ApplicationDetail: [openItem('application')],
      Preferences: [openTab('Me'), pressButton('me:openSettings')],
      ProfileForm: [pressButton('settings:profile.summary')],
      BloodTypeForm: [goBack, pressButton('settings:bloodType.title')],
      BlockedUsers: [goBack, pressButton('settings:blockedUsers')],
      DeleteAccount: [goBack, pressButton('settings:deletion.title')],
    },
  },
};
