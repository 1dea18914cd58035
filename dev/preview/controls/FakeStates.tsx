import { useStore } from 'zustand';
import {
  type FakeStore,
  getFakeStores,
  type PreviewHandle,
} from '../previewHandle';

function FakeState({ name, store }: { name: string; store: FakeStore }) {
  const state = useStore(store);

  return (
    <details>
      <summary>{name}</summary>
      <pre>{JSON.stringify(state, null, 2)}</pre>
    </details>
  );
}

export function FakeStates({ fakes }: PreviewHandle) {
  return (
    <section>
      <h2>What the fakes received</h2>
      {getFakeStores(fakes).map(([name, store]) => (
        <FakeState key={name} name={name} store={store} />
      ))}
    </section>
  );
}
