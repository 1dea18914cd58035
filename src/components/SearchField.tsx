import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { shadowStyles } from '../theme/shadowStyles';
import { spacingScale } from '../theme/spacingScale';
import { IconButton } from './IconButton';
import { ThemedIcon } from './ThemedIcon';
import { ThemedTextInput } from './ThemedTextInput';
import { useFieldStyles } from './useFieldStyles';

export const SEARCH_DEBOUNCE_MS = 300;
const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  /** Receives the trimmed text after `SEARCH_DEBOUNCE_MS`, or on submit or clear. */
  onSearch: (query: string) => void;
  variant?: 'outlined' | 'raised';
  trailing?: ReactNode;
  autoFocus?: boolean;
}

/** Owns its text, so a keystroke does not re-render the parent. A new `key` resets it. */
export function SearchField({
  placeholder,
  onSearch,
  variant = 'outlined',
  trailing,
  autoFocus,
}: SearchFieldProps) {
  const { t } = useTranslation('components');
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const submittedQuery = useRef('');

  function submitQuery(query: string) {
    if (query !== submittedQuery.current) {
      submittedQuery.current = query;
      onSearch(query);
    }
  }

  function clearText() {
    setText('');
    submitQuery('');
  }

  const submitDebouncedQuery = useEffectEvent(submitQuery);
  useEffect(() => {
    const timeout = setTimeout(
      () => submitDebouncedQuery(text.trim()),
      SEARCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timeout);
  }, [text]);

  return (
    <View
      style={[
        fieldStyles.box,
        styles.box,
        styles[variant],
        isFocused && variant === 'outlined' && fieldStyles.focused,
      ]}
    >
      <ThemedIcon icon={Search} color={isFocused ? 'text' : 'caption'} />
      <ThemedTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setText}
        onSubmitEditing={() => submitQuery(text.trim())}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <View style={styles.actions}>
        {text !== '' && (
          <IconButton
            icon={X}
            label={t('clearSearch')}
            color="caption"
            onPress={clearText}
          />
        )}
        {trailing}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { paddingEnd: spacingScale.xs },
  outlined: { borderColor: colors.controlBorder },
  raised: { borderColor: colors.card, ...shadowStyles.raised },
  actions: { flexDirection: 'row', marginStart: -spacingScale.sm },
}));
