import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services';

export const keyValueStorage: KeyValueStorage = createAsyncStorage('app');

/** The adapters' own state, in a separate database that sign-out cannot clear. */
export const platformStorage: KeyValueStorage = createAsyncStorage('platform');
