import { BloodRequestDetailScreen } from '../screens/blood/BloodRequestDetailScreen';
import { BloodRequestEditScreen } from '../screens/blood/BloodRequestEditScreen';
import { BloodRequestFormScreen } from '../screens/blood/BloodRequestFormScreen';
import { BloodRequestHistoryScreen } from '../screens/blood/BloodRequestHistoryScreen';
import { BloodRequestPublishedScreen } from '../screens/blood/BloodRequestPublishedScreen';
import { RootStack } from './RootStack';

export const bloodStack = (
  <RootStack.Group>
    <RootStack.Screen
      name="BloodRequestDetail"
      component={BloodRequestDetailScreen}
    />
    <RootStack.Screen
      name="BloodRequestForm"
      component={BloodRequestFormScreen}
    />
    <RootStack.Screen
      name="BloodRequestPublished"
      component={BloodRequestPublishedScreen}
    />
    <RootStack.Screen
      name="BloodRequestEdit"
      component={BloodRequestEditScreen}
    />
    <RootStack.Screen
      name="BloodRequestHistory"
      component={BloodRequestHistoryScreen}
    />
  </RootStack.Group>
);
