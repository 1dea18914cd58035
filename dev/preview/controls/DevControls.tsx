import type { PreviewHandle } from '../previewHandle';
import { DeviceSwitches } from './DeviceSwitches';
import { FakeStates } from './FakeStates';
import { HealthControls } from './HealthControls';
import { Mailbox } from './Mailbox';
import { ScanControls } from './ScanControls';
import { SurfaceControls } from './surfaces/SurfaceControls';
import { TestLogins } from './TestLogins';
import { WalletAndCalendar } from './wallet/WalletAndCalendar';

export function DevControls(preview: PreviewHandle) {
  return (
    <>
      <TestLogins {...preview} />
      <Mailbox {...preview} />
      <DeviceSwitches {...preview} />
      <WalletAndCalendar {...preview} />
      <HealthControls {...preview} />
      <ScanControls {...preview} />
      <SurfaceControls {...preview} />
      <FakeStates {...preview} />
    </>
  );
}
