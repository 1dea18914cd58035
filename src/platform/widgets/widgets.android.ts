import type { WidgetsService } from '../../services';
import { NativeSystemSurfaces } from '../specs/NativeSystemSurfaces';
import { updateAndroidWidgets } from './androidWidgets';

export function createWidgets(): WidgetsService {
  return {
    async publishSnapshot(snapshot) {
      NativeSystemSurfaces.publishSnapshot(JSON.stringify(snapshot));
      await updateAndroidWidgets(snapshot);
    },
  };
}
