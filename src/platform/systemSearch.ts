import type { SystemSearchService } from '../services';
import { NativeSystemSurfaces } from './specs/NativeSystemSurfaces';

export const systemSearch: SystemSearchService = {
  replaceItems: items =>
    NativeSystemSurfaces.replaceSearchItems(JSON.stringify(items)),
};
