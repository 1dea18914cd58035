import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacingScale } from '../theme/spacingScale';
import { useIsCompactHeading } from '../theme/useIsCompactHeading';
import { useIsShortWindow } from '../theme/useIsShortWindow';
import { BottomActionBar } from './BottomActionBar';
import { FocusedStatusBar } from './FocusedStatusBar';
import { ScreenBody } from './ScreenBody';
import { SuccessEmblem, type SuccessEmblemProps } from './SuccessEmblem';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

const COMPACT_EMBLEM_SIZE = 96;

interface SuccessLayoutProps
  extends Omit<SuccessEmblemProps, 'size'>, PropsWithChildren {
  title: string;
  message?: string;
  /** Shrinks the emblem and the title, and omits the emblem in a short window. */
  hasTallContent?: boolean;
  footer: ReactNode;
}

/** The result page of a flow. `children` are its summary cards. */
export function SuccessLayout({
  title,
  message,
  icon,
  tone,
  hasTallContent = false,
  footer,
  children,
}: SuccessLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const isCompact = useIsCompactHeading() || hasTallContent;
  useAnnouncement(title);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar />
      <ScreenBody
        isScrollable
        topInset={isCompact ? spacingScale.lg : spacingScale.xxl}
      >
        {!(hasTallContent && isShortWindow) && (
          <SuccessEmblem
            icon={icon}
            tone={tone}
            size={isCompact ? COMPACT_EMBLEM_SIZE : undefined}
          />
        )}
        <View style={styles.texts}>
          <ThemedText
            role="heading"
            variant={isCompact ? 'title' : 'headline'}
            isCentered
          >
            {title}
          </ThemedText>
          {message ? (
            <ThemedText
              variant={isCompact ? 'body' : 'bodyLarge'}
              color="secondary"
              isCentered
            >
              {message}
            </ThemedText>
          ) : null}
        </View>
        {children}
      </ScreenBody>
      <BottomActionBar style={!isCompact && styles.footer}>
        {footer}
      </BottomActionBar>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  texts: { gap: spacingScale.xs },
  footer: { gap: spacingScale.md, borderTopWidth: 0 },
}));
