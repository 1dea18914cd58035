import {
  createContext,
  useContext,
  type ComponentType,
  type PropsWithChildren,
} from 'react';
import type { BackgroundWorkService } from './backgroundWork';
import type { CalendarService } from './calendar';
import type { ClipboardService } from './clipboard';
import type { AppConfig } from './config';
import type { CountdownService } from './countdown';
import type { DatePickerProps } from './datePicker';
import type { FilesService } from './files';
import type { HapticsService } from './haptics';
import type { HealthService } from './health';
import type { KeyValueStorage } from './keyValueStorage';
import type { LinksService } from './links';
import type { LocalizationService } from './localization';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { MessageHighlightsService } from './messageHighlights';
import type { NetworkService } from './network';
import type { NfcService } from './nfc';
import type { NotificationsService } from './notifications';
import type { PhotosService } from './photos';
import type { ScannerService } from './scanner';
import type { SecureStorage } from './secureStorage';
import type { SharingService } from './sharing';
import type { SocialSignInService } from './socialSignIn';
import type { SystemAppearanceService } from './systemAppearance';
import type { SystemSearchService } from './systemSearch';
import type { TextScalingService } from './textScaling';
import type { TranslationService } from './translation';
import type { WakeLockService } from './wakeLock';
import type { WalletService } from './wallet';
import type { WidgetsService } from './widgets';

/** The device capabilities that the entry point passes to the app. */
export interface Services {
  backgroundWork: BackgroundWorkService;
  calendar: CalendarService;
  clipboard: ClipboardService;
  config: AppConfig;
  countdown: CountdownService;
  DatePicker: ComponentType<DatePickerProps>;
  files: FilesService;
  haptics: HapticsService;
  health: HealthService;
  keyValueStorage: KeyValueStorage;
  links: LinksService;
  localization: LocalizationService;
  location: LocationService;
  map: MapService;
  messageHighlights: MessageHighlightsService;
  network: NetworkService;
  nfc: NfcService;
  notifications: NotificationsService;
  photos: PhotosService;
  scanner: ScannerService;
  secureStorage: SecureStorage;
  sharing: SharingService;
  socialSignIn: SocialSignInService;
  systemAppearance: SystemAppearanceService;
  systemSearch: SystemSearchService;
  textScaling: TextScalingService;
  translation: TranslationService;
  wakeLock: WakeLockService;
  wallet: WalletService;
  widgets: WidgetsService;
}

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesProvider ancestor.');
  }
  return services;
}
