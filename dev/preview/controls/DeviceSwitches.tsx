import { useStore } from 'zustand';
import {
  type FakeStore,
  getFakeStores,
  type PreviewHandle,
} from '../previewHandle';

function PermissionSelect({ name, store }: { name: string; store: FakeStore }) {
  const { permissionStatus } = useStore(store);

  return (
    <label>
      Permission: {name}
      <select
        value={String(permissionStatus)}
        onChange={event =>
          store.setState({ permissionStatus: event.target.value })
        }
      >
        <option value="undetermined">Not asked</option>
        <option value="granted">Granted</option>
        <option value="denied">Denied</option>
      </select>
    </label>
  );
}

function restartApp() {
  location.assign('/');
}

function reinstallApp() {
  localStorage.clear();
  restartApp();
}

export function DeviceSwitches({ fakes }: PreviewHandle) {
  const { isConnected } = useStore(fakes.network.store);
  const { areTilesFailing } = useStore(fakes.map.store);

  return (
    <section>
      <h2>Device</h2>
      {getFakeStores(fakes)
        .filter(([, store]) => 'permissionStatus' in store.getState())
        .map(([name, store]) => (
          <PermissionSelect key={name} name={name} store={store} />
        ))}
      <div className="button-row">
        <button
          onClick={() =>
            fakes.network.store.setState({ isConnected: !isConnected })
          }
        >
          {isConnected ? 'Go offline' : 'Go online'}
        </button>
        <button
          onClick={() =>
            fakes.map.store.setState({ areTilesFailing: !areTilesFailing })
          }
        >
          {areTilesFailing ? 'Restore map tiles' : 'Fail map tiles'}
        </button>
        <button onClick={fakes.backgroundWork.runPeriodicTask}>
          Background fetch
        </button>
        <button onClick={restartApp}>Restart</button>
        <button onClick={reinstallApp}>Reinstall</button>
      </div>
    </section>
  );
}
