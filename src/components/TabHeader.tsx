import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cornerRadii } from '../theme/cornerRadii';
import { spacingScale } from '../theme/spacingScale';
import { MAX_HEADER_FONT_SCALE } from '../theme/textStyles';
import { HeaderBackground } from './HeaderBackground';
import { HeaderToneContext } from './TabScreenLayout';
import { TextLink, type TextLinkProps } from './TextLink';
import { ThemedText } from './ThemedText';

const CARD_OVERLAP = 28;
const OVERSCROLL_HEIGHT = 1000;

interface TabHeaderProps {
  title: string;
  /** The line above the title: a text, or a link that opens a picker. */
  eyebrow?: string | TextLinkProps;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
  /** The raised card or search field that overlaps the bottom edge. */
  children?: ReactNode;
}

export function TabHeader({
  title,
  eyebrow,
  subtitle,
  leading,
  actions,
  children,
}: TabHeaderProps) {
  const tone = useContext(HeaderToneContext);
  const insets = useSafeAreaInsets();
  const verticalPadding = {
    paddingTop: Math.max(insets.top, spacingScale.md),
    paddingBottom:
      spacingScale.lg + (children ? CARD_OVERLAP : spacingScale.xs),
  };

  return (
    <View>
      <HeaderBackground tone={tone} style={styles.overscrollBackground} />
      <HeaderBackground tone={tone} style={[styles.header, verticalPadding]}>
        {leading}
        <View style={styles.texts}>
          {typeof eyebrow === 'string' && (
            <ThemedText
              color="onFill"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {eyebrow}
            </ThemedText>
          )}
          {typeof eyebrow === 'object' && (
            <TextLink
              variant="body"
              color="onFill"
              trailingIcon={ChevronDown}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.eyebrowLink}
              {...eyebrow}
            />
          )}
          <ThemedText
            role="heading"
            variant={leading ? 'title' : 'headline'}
            numberOfLines={3}
            color="onFill"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </ThemedText>
          {subtitle ? (
            <ThemedText
              color="onFill"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {subtitle}
            </ThemedText>
          ) : null}
        </View>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </HeaderBackground>
      {children ? <View style={styles.card}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // Continues the header's colour while iOS bounces past the top.
  overscrollBackground: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    start: -spacingScale.gutter,
    end: -spacingScale.gutter,
    height: OVERSCROLL_HEIGHT,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    marginHorizontal: -spacingScale.gutter,
    paddingHorizontal: spacingScale.gutter,
    borderBottomStartRadius: cornerRadii.xl,
    borderBottomEndRadius: cornerRadii.xl,
  },
  texts: { flex: 1, minHeight: 60, justifyContent: 'center' },
  // The touch target extends over the title instead of moving it.
  eyebrowLink: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginVertical: -spacingScale.md,
  },
  actions: { flexDirection: 'row', gap: spacingScale.sm },
  card: { marginTop: -CARD_OVERLAP },
});
