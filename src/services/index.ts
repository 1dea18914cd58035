export type * from './backgroundWork';
export type * from './calendar';
export type * from './clipboard';
export type * from './config';
export type * from './countdown';
export type * from './datePicker';
export type * from './files';
export type * from './haptics';
export type * from './health';
export type * from './keyValueStorage';
export type * from './links';
export type * from './localization';
export type * from './location';
export type * from './map';
export type * from './messageHighlights';
export type * from './network';
export type * from './nfc';
export type * from './notifications';
export type * from './permissions';
export type * from './photos';
export type * from './scanner';
export type * from './secureStorage';
export type * from './sharing';
export type * from './socialSignIn';
export type * from './systemAppearance';
export type * from './systemSearch';
export type * from './textScaling';
export type * from './translation';
export type * from './wakeLock';
export type * from './wallet';
export type * from './widgets';
export {
  ServicesProvider,
  useServices,
  type Services,
} from './ServicesProvider';
