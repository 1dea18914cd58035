import type { ScreenProps } from '../../routes';
import { PermissionStep } from './components/PermissionStep';
import { LocationIllustration } from './illustrations/LocationIllustration';

export function LocationStepScreen({
  navigation,
}: ScreenProps<'LocationStep'>) {
  return (
    <PermissionStep
      permission="location"
      illustration={LocationIllustration}
      onDone={() => navigation.navigate('NotificationStep')}
    />
  );
}
