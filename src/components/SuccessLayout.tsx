import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacingScale } from '../theme/spacingScale';
import { BottomActionBar } from './BottomActionBar';
import { FocusedStatusBar } from './FocusedStatusBar';
import { ScreenBody } from './ScreenBody';
import { SuccessEmblem, type SuccessEmblemProps } from './SuccessEmblem';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

interface SuccessLayoutProps
  extends Omit<SuccessEmblemProps, 'size'>, PropsWithChildren {
  title: string;
  message?: string;
  emblemSize?: number;
  footer: ReactNode;
}

/** The result page of a flow. `children` are its summary cards. */
export function SuccessLayout({
  title,
  message,
  icon,
  tone,
  emblemSize,
  footer,
  children,
}: SuccessLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar />
      <ScreenBody isScrollable topInset={spacingScale.xxl}>
        <SuccessEmblem icon={icon} tone={tone} size={emblemSize} />
        <View>
          <ThemedText role="heading" variant="headline" isCentered>
            {title}
          </ThemedText>
          {message ? (
            <ThemedText variant="bodyLarge" color="secondary" isCentered>
              {message}
            </ThemedText>
          ) : null}
        </View>
        {children}
      </ScreenBody>
      <BottomActionBar style={styles.footer}>{footer}</BottomActionBar>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  footer: { gap: spacingScale.md, borderTopWidth: 0 },
}));
