import type { Tone } from '@damla/common/palette';
import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CenteredHeading } from '../../../components/CenteredHeading';
import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { IconButton } from '../../../components/IconButton';
import { NavigationBar } from '../../../components/NavigationBar';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { useBottomPadding } from '../../../components/useBottomPadding';
import { useServices } from '../../../services';
import { cornerRadii } from '../../../theme/cornerRadii';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsAppFocused } from '../../../utils/useIsAppFocused';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { useDistinctScans } from '../hooks/useDistinctScans';
import { CameraUnavailable } from './CameraUnavailable';
import { Viewfinder } from './Viewfinder';

interface ScannerLayoutProps {
  title: string;
  instructions: string;
  /** The latest scan's result. It replaces the instructions. */
  result?: ReactNode;
  resultTone?: Tone;
  /** The alternatives to the camera. */
  footer: ReactNode;
  isPaused: boolean;
  onScan: (value: string) => void;
}

export function ScannerLayout({
  title,
  instructions,
  result,
  resultTone,
  footer,
  isPaused,
  onScan,
}: ScannerLayoutProps) {
  const { t } = useTranslation('checkin');
  const { CameraView } = useServices().scanner;
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const permission = useCameraPermission();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useIsAppFocused();
  const handleFrame = useDistinctScans(onScan);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [cameraError, setCameraError] = useState<Error | null>(null);
  const panelRef = useRef<ScrollView>(null);

  // Reaching the footer on a small phone scrolls the result's position out of view.
  useEffect(() => {
    panelRef.current?.scrollTo({ y: 0, animated: false });
  }, [resultTone, isPaused]);

  if (permission === 'denied' || cameraError) {
    return (
      <ScreenLayout
        title={title}
        navigationButton="close"
        isScrollable
        footer={footer}
      >
        {result}
        <CameraUnavailable
          reason={cameraError ? 'failed' : 'denied'}
          onRetry={() => setCameraError(null)}
        />
      </ScreenLayout>
    );
  }

  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOnDarkBackground />
      <View style={styles.cameraArea}>
        {permission === 'granted' && (
          <CameraView
            isActive={isScreenFocused && isAppFocused && !isPaused}
            isTorchOn={isTorchOn}
            onScan={handleFrame}
            onError={setCameraError}
          />
        )}
        <NavigationBar
          navigationButton="close"
          buttonVariant="floating"
          actions={
            <IconButton
              icon={isTorchOn ? FlashlightOff : Flashlight}
              label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
              variant="floating"
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          }
        />
        <Viewfinder tone={resultTone} />
      </View>
      <ScrollView
        ref={panelRef}
        style={styles.panel}
        contentContainerStyle={[styles.panelContent, { paddingBottom }]}
        alwaysBounceVertical={false}
      >
        {result || <CenteredHeading title={title} message={instructions} />}
        {footer}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.cameraBackground },
  cameraArea: { flex: 1, marginBottom: -cornerRadii.xl },
  panel: {
    flexGrow: 0,
    maxHeight: '55%',
    borderTopStartRadius: cornerRadii.xl,
    borderTopEndRadius: cornerRadii.xl,
    backgroundColor: colors.card,
  },
  panelContent: { gap: spacingScale.lg, padding: spacingScale.gutter },
}));
