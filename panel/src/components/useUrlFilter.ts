import { useSearchParams } from 'react-router';

/** State that is one of `values` and lives in the URL's `parameterName`. The first value is the default. */
export function useUrlFilter<Value extends string>(
  values: readonly Value[],
  parameterName = 'filter',
): [Value, (value: Value) => void] {
  const [searchParams, setSearchParams] = useSearchParams();

  function setFilter(value: Value): void {
    setSearchParams(
      { ...Object.fromEntries(searchParams), [parameterName]: value },
      { replace: true, preventScrollReset: true },
    );
  }

  const filter = values.find(
    value => value === searchParams.get(parameterName),
  );
  return [filter ?? values[0], setFilter];
}
