import type { PreviewHandle } from '../previewHandle';
import { StateSelect } from './StateSelect';

export function HealthControls({ fakes, runtime }: PreviewHandle) {
  const { store } = fakes.health;

  // Renders the open screen again, which reads the provider and its availability.
  function resetAvailability() {
    runtime.queryClient.resetQueries({ queryKey: ['healthAvailability'] });
  }

  return (
    <section>
      <h2>Health store</h2>
      <StateSelect
        label="Health app"
        store={store}
        field="provider"
        valuesByLabel={{
          'Health Connect': 'healthConnect',
          'Apple Health': 'appleHealth',
        }}
        onChange={resetAvailability}
      />
      <StateSelect
        label="Availability"
        store={store}
        field="isAvailable"
        valuesByLabel={{ Available: true, Unavailable: false }}
        onChange={resetAvailability}
      />
      <StateSelect
        label="Stored blood type"
        store={store}
        field="bloodType"
        valuesByLabel={{ 'A+': 'A+', 'AB−': 'AB-', 'O−': '0-', None: null }}
      />
    </section>
  );
}
