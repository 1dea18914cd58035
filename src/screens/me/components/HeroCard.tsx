import { StyleSheet, type ViewProps } from 'react-native';
import { HeaderBackground } from '../../../components/HeaderBackground';
import { cornerRadii } from '../../../theme/cornerRadii';
import { spacingScale } from '../../../theme/spacingScale';

/** A card in the colour of the tab header, for `onFill` content. */
export function HeroCard({ style, children }: ViewProps) {
  return (
    <HeaderBackground tone="brand" style={[styles.card, style]}>
      {children}
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacingScale.gutter, borderRadius: cornerRadii.xl },
});
