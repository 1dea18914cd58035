import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme/spacingScale';
import { useIsLargeText } from '../theme/useIsLargeText';
import { useIsNarrowLayout } from '../theme/useIsNarrowLayout';
import { Separator } from './Separator';
import { ThemedText } from './ThemedText';

const MIN_CELL_WIDTH = 62;
const VALUE_CHARACTER_WIDTH = 13;

interface StatisticsRowProps {
  statistics: readonly { value: string; label: string }[];
}

export function StatisticsRow({ statistics }: StatisticsRowProps) {
  const isStacked = useIsLargeText();
  const cellStyle = useIsNarrowLayout() ? styles.contentWidthCell : styles.cell;

  return (
    <View style={isStacked ? styles.column : styles.row}>
      {statistics.map(({ value, label }, index) => (
        <Fragment key={label}>
          {index > 0 && (
            <Separator orientation={isStacked ? 'horizontal' : 'vertical'} />
          )}
          <View
            accessible
            style={
              isStacked
                ? styles.stackedCell
                : [cellStyle, { minWidth: getMinCellWidth(value) }]
            }
          >
            <ThemedText variant="title" color="brand" isCentered>
              {value}
            </ThemedText>
            <ThemedText
              variant="caption"
              color="caption"
              isCentered={!isStacked}
              style={styles.label}
            >
              {label}
            </ThemedText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

/** A label can wrap, but a value must stay on one line. */
function getMinCellWidth(value: string): number {
  return Math.max(MIN_CELL_WIDTH, value.length * VALUE_CHARACTER_WIDTH);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.xs },
  column: { gap: spacingScale.sm },
  cell: { flex: 1 },
  contentWidthCell: { flexGrow: 1, flexShrink: 1 },
  stackedCell: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacingScale.md,
  },
  label: { flexShrink: 1 },
});
