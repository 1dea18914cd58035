import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useServices } from '../../../services';
import {
  IllustratedHeading,
  type IllustratedHeadingProps,
} from './IllustratedHeading';
import { StepLayout } from './StepLayout';

interface PermissionStepProps extends PropsWithChildren {
  permission: 'location' | 'notifications';
  illustration: IllustratedHeadingProps['illustration'];
  /** Called on Skip, and after the system prompt whatever its result. */
  onDone: () => void;
}

/** Explains a permission before the system prompts for it. */
export function PermissionStep({
  permission,
  illustration,
  onDone,
  children,
}: PermissionStepProps) {
  const { t } = useTranslation('onboarding');
  const permissionService = useServices()[permission];

  async function requestPermission() {
    await permissionService.requestPermission();
    onDone();
  }

  return (
    <StepLayout
      step={permission}
      headerAction={{ label: t('steps.skip'), onPress: onDone }}
      continueAction={{ onPress: requestPermission }}
    >
      <View style={styles.heading}>
        <IllustratedHeading
          illustration={illustration}
          illustrationSize="large"
          title={t(`${permission}.title`)}
          description={t(`${permission}.description`)}
        />
      </View>
      {children}
      <NoticeBanner
        tone="neutral"
        icon={ShieldCheck}
        message={t(`${permission}.privacy`)}
      />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, justifyContent: 'center' },
});
