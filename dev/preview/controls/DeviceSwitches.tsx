import { useStore } from 'zustand';
import { getFakeStores, type PreviewHandle } from '../previewHandle';
import { StateSelect } from './StateSelect';

const PERMISSION_STATUSES_BY_LABEL = {
  'Not asked': 'undetermined',
  Granted: 'granted',
  Denied: 'denied',
};

const FONT_SCALES_BY_LABEL = { '100%': 1, '130%': 1.3, '200%': 2 };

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
          <StateSelect
            key={name}
            label={`Permission: ${name}`}
            store={store}
            field="permissionStatus"
            valuesByLabel={PERMISSION_STATUSES_BY_LABEL}
          />
        ))}
      <StateSelect
        label="Text size"
        store={fakes.textScaling.store}
        field="fontScale"
        valuesByLabel={FONT_SCALES_BY_LABEL}
      />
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
