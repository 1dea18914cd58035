import type { PreviewHandle } from '../previewHandle';
import { DeviceSwitches } from './DeviceSwitches';
import { FakeStates } from './FakeStates';
import { Mailbox } from './Mailbox';
import { TestLogins } from './TestLogins';

export function DevControls(preview: PreviewHandle) {
  return (
    <>
      <TestLogins {...preview} />
      <Mailbox {...preview} />
      <DeviceSwitches {...preview} />
      <FakeStates {...preview} />
    </>
  );
}
