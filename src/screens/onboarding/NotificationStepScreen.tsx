import { useAuth } from '../../auth/useAuth';
import { GroupedCard } from '../../components/GroupedCard';
import { AlertMailSwitch } from '../../components/notifications/AlertMailSwitch';
import { PermissionStep } from './components/PermissionStep';
import { NotificationIllustration } from './illustrations/NotificationIllustration';

export function NotificationStepScreen() {
  const { finishOnboarding } = useAuth();

  return (
    <PermissionStep
      permission="notifications"
      illustration={NotificationIllustration}
      onDone={finishOnboarding}
    >
      <GroupedCard>
        <AlertMailSwitch />
      </GroupedCard>
    </PermissionStep>
  );
}
