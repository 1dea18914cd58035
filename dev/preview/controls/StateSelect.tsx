import { type StoreApi, useStore } from 'zustand';

interface StateSelectProps<State, Field extends keyof State> {
  label: string;
  store: StoreApi<State>;
  field: Field;
  valuesByLabel: Record<string, State[Field]>;
  onChange?: () => void;
}

/** Sets one `field` of a fake's `store`. */
export function StateSelect<State, Field extends keyof State>({
  label,
  store,
  field,
  valuesByLabel,
  onChange,
}: StateSelectProps<State, Field>) {
  const state = useStore(store);
  const optionLabels = Object.keys(valuesByLabel);

  function selectOption(optionLabel: string) {
    store.setState({ ...state, [field]: valuesByLabel[optionLabel] });
    onChange?.();
  }

  return (
    <label>
      {label}
      <select
        value={optionLabels.find(name => valuesByLabel[name] === state[field])}
        onChange={event => selectOption(event.target.value)}
      >
        {optionLabels.map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
