import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ActionButton,
  type ActionButtonProps,
} from '../../../components/ActionButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { TextLink } from '../../../components/TextLink';
import { spacingScale } from '../../../theme/spacingScale';
import { MAX_HEADER_FONT_SCALE } from '../../../theme/textStyles';

const STEPS = ['profile', 'bloodType', 'location', 'notifications'] as const;

interface StepLayoutProps extends PropsWithChildren {
  step: (typeof STEPS)[number];
  continueAction: Omit<ActionButtonProps, 'label'>;
  /** Leaves the step without completing it. */
  headerAction: { label: string; onPress: () => void };
}

export function StepLayout({
  step,
  continueAction,
  headerAction,
  children,
}: StepLayoutProps) {
  const { t } = useTranslation('onboarding');
  const stepNumber = STEPS.indexOf(step) + 1;
  const progressLabel = t('steps.progress', {
    step: stepNumber,
    total: STEPS.length,
  });

  return (
    <ScreenLayout
      isScrollable
      background="card"
      title={progressLabel}
      navigationButton={stepNumber === 1 ? 'none' : 'back'}
      actions={
        <TextLink
          {...headerAction}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.headerAction}
        />
      }
      footer={<ActionButton label={t('steps.continue')} {...continueAction} />}
    >
      <ProgressBar value={stepNumber} max={STEPS.length} />
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  headerAction: { paddingHorizontal: spacingScale.sm },
});
