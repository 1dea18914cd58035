import type { Moment } from 'moment';
import { useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import type { PickerColors } from './pickerColors';

interface OptionColumnProps {
  unit: 'day' | 'minute';
  options: Moment[];
  selection: Moment;
  locale: string;
  colors: PickerColors;
  onSelect: (option: Moment) => void;
}

const ROW_HEIGHT = 44;
const VISIBLE_ROW_COUNT = 5;

/** Accessibility labels are the same in every locale, so that tests can compute them. */
const FORMATS = {
  day: { text: 'ddd D MMM', accessibilityLabel: 'YYYY-MM-DD' },
  minute: { text: 'LT', accessibilityLabel: 'HH:mm' },
};

export function OptionColumn({
  unit,
  options,
  selection,
  locale,
  colors,
  onSelect,
}: OptionColumnProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedIndex = options.findIndex(option =>
    option.isSame(selection, unit),
  );

  function scrollToSelection() {
    const firstVisibleIndex = selectedIndex - Math.floor(VISIBLE_ROW_COUNT / 2);
    scrollViewRef.current?.scrollTo({
      y: firstVisibleIndex * ROW_HEIGHT,
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      style={styles.column}
      showsVerticalScrollIndicator={false}
      onLayout={scrollToSelection}
    >
      {options.map((option, index) => {
        const isSelected = index === selectedIndex;
        const label = option
          .clone()
          .locale('en')
          .format(FORMATS[unit].accessibilityLabel);
        return (
          <Pressable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            style={({ pressed }) => [
              styles.row,
              (isSelected || pressed) && { backgroundColor: colors.selection },
            ]}
            onPress={() => onSelect(option)}
          >
            <Text
              style={[
                styles.rowText,
                isSelected && styles.selectedText,
                { color: isSelected ? colors.accent : colors.text },
              ]}
            >
              {option.clone().locale(locale).format(FORMATS[unit].text)}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, height: ROW_HEIGHT * VISIBLE_ROW_COUNT },
  row: {
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  rowText: { fontSize: 16 },
  selectedText: { fontWeight: '600' },
});
