import { Children, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacingScale } from '../theme/spacingScale';
import { ContentCard, type ContentCardProps } from './ContentCard';
import { Separator } from './Separator';

/** One card of `ListRow` or `SwitchRow` children, with separators between them. */
export function GroupedCard({
  variant,
  children,
}: PropsWithChildren<Pick<ContentCardProps, 'variant'>>) {
  const rows = Children.toArray(children);

  return (
    <ContentCard variant={variant} isPadded={false} style={styles.card}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Separator style={styles.separator} />}
          {row}
        </>
      ))}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacingScale.xxs },
  separator: { marginHorizontal: spacingScale.lg },
});
