import type { PreviewHandle } from '../previewHandle';
import { DeviceSwitches } from './DeviceSwitches';
import { FakeStates } from './FakeStates';
import { Mailbox } from './Mailbox';
import { ScanControls } from './ScanControls';
import { TestLogins } from './TestLogins';

export function DevControls(preview: PreviewHandle) {
  return (
    <>
      <TestLogins {...preview} />
      <Mailbox {...preview} />
      <DeviceSwitches {...preview} />
      <ScanControls {...preview} />
      <FakeStates {...preview} />
    </>
  );
}
