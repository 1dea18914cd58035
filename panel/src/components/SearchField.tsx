import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import classes from './SearchField.module.css';

const DEFAULT_DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  onSearch: (text: string) => void;
  debounceMs?: number;
}

export function SearchField({
  label,
  onSearch,
  debounceMs = DEFAULT_DEBOUNCE_MS,
}: SearchFieldProps) {
  const scheduleSearch = useDebouncedCallback(onSearch, debounceMs);

  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      maxLength={MAX_SEARCH_LENGTH}
      leftSection={<Search size={16} />}
      inputSize="1"
      className={classes.field}
      wrapperProps={{ 'data-placeholder': label }}
      onChange={event => scheduleSearch(event.currentTarget.value.trim())}
    />
  );
}
