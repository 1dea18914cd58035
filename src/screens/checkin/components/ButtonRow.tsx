import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  type ActionButtonProps,
} from '../../../components/ActionButton';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';

/** Small buttons that share a line, without icons in a narrow layout, and wrap when their labels do not fit. */
export function ButtonRow({
  buttons,
}: {
  buttons: (ActionButtonProps | false | undefined)[];
}) {
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.row}>
      {buttons.map(
        button =>
          button && (
            <ActionButton
              key={button.label}
              {...button}
              icon={isNarrow ? undefined : button.icon}
              variant="tinted"
              size="small"
              style={styles.button}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm },
  button: { flexGrow: 1, minWidth: '44%', maxWidth: '100%' },
});
