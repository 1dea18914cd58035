import {
  Award,
  BadgeCheck,
  Banknote,
  CalendarDays,
  FilePen,
  Flag,
  HandCoins,
  HandHeart,
  HeartHandshake,
  Inbox,
  Landmark,
  LayoutDashboard,
  Library,
  type LucideIcon,
  Package,
  ReceiptText,
  Settings,
  Store,
  UserRoundX,
  UsersRound,
} from 'lucide-react';
import type { OrganisationType } from '../api/generated';
import type { shell } from '../i18n/locales/en';

export interface SidebarItem {
  /** Relative to the organisation, or to /admin in `ADMIN_SECTION`. */
  path: string;
  labelKey: keyof typeof shell.pages;
  icon: LucideIcon;
  /** Defaults to every type. */
  organisationTypes?: OrganisationType[];
}

export interface SidebarSection {
  titleKey?: keyof typeof shell.sections;
  items: SidebarItem[];
}

export const ORGANISATION_SECTIONS: SidebarSection[] = [
  {
    items: [
      { path: 'overview', labelKey: 'overview', icon: LayoutDashboard },
      { path: 'listings', labelKey: 'listings', icon: HandHeart },
      { path: 'applicants', labelKey: 'applicants', icon: Inbox },
      { path: 'events', labelKey: 'events', icon: CalendarDays },
      { path: 'certificates', labelKey: 'certificates', icon: Award },
      { path: 'communities', labelKey: 'communities', icon: HeartHandshake },
      {
        path: 'donations',
        labelKey: 'donations',
        icon: HandCoins,
        organisationTypes: ['ngo'],
      },
      {
        path: 'brand',
        labelKey: 'brand',
        icon: Store,
        organisationTypes: ['brand'],
      },
      {
        path: 'products',
        labelKey: 'products',
        icon: Package,
        organisationTypes: ['brand'],
      },
      {
        path: 'sales',
        labelKey: 'sales',
        icon: ReceiptText,
        organisationTypes: ['brand'],
      },
      {
        path: 'payouts',
        labelKey: 'payouts',
        icon: Banknote,
        organisationTypes: ['ngo', 'brand'],
      },
    ],
  },
  {
    titleKey: 'resources',
    items: [
      { path: 'grants', labelKey: 'grants', icon: Landmark },
      { path: 'library', labelKey: 'library', icon: Library },
      { path: 'proposals', labelKey: 'proposals', icon: FilePen },
    ],
  },
];

export const SETTINGS_SECTION: SidebarSection = {
  items: [
    { path: 'team', labelKey: 'team', icon: UsersRound },
    { path: 'settings', labelKey: 'settings', icon: Settings },
  ],
};

export const ADMIN_SECTION: SidebarSection = {
  titleKey: 'administration',
  items: [
    { path: 'verification', labelKey: 'verification', icon: BadgeCheck },
    { path: 'reports', labelKey: 'contentReports', icon: Flag },
    { path: 'accounts', labelKey: 'accounts', icon: UserRoundX },
    { path: 'grants', labelKey: 'grantDirectory', icon: Landmark },
  ],
};
