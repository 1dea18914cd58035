import { BloodRequestDetailScreen } from '../screens/blood/BloodRequestDetailScreen';
import { BloodRequestEditScreen } from '../screens/blood/BloodRequestEditScreen';
import { BloodRequestFormScreen } from '../screens/blood/BloodRequestFormScreen';
import { BloodRequestHistoryScreen } from '../screens/blood/BloodRequestHistoryScreen';
import { BloodRequestPublishedScreen } from '../screens/blood/BloodRequestPublishedScreen';
import { Stack } from './Stack';

export const bloodStack = (
  <Stack.Group>
    <Stack.Screen
      name="BloodRequestDetail"
      component={BloodRequestDetailScreen}
    />
    <Stack.Screen name="BloodRequestForm" component={BloodRequestFormScreen} />
    <Stack.Screen
      name="BloodRequestPublished"
      component={BloodRequestPublishedScreen}
    />
    <Stack.Screen name="BloodRequestEdit" component={BloodRequestEditScreen} />
    <Stack.Screen
      name="BloodRequestHistory"
      component={BloodRequestHistoryScreen}
    />
  </Stack.Group>
);
