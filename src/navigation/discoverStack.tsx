import { ApplicationDetailScreen } from '../screens/discover/ApplicationDetailScreen';
import { ApplicationFormScreen } from '../screens/discover/ApplicationFormScreen';
import { ApplicationListScreen } from '../screens/discover/ApplicationListScreen';
import { ApplicationSentScreen } from '../screens/discover/ApplicationSentScreen';
import { ListingDetailScreen } from '../screens/discover/ListingDetailScreen';
import { OrganisationDetailScreen } from '../screens/discover/OrganisationDetailScreen';
import { Stack } from './Stack';

export const discoverStack = (
  <Stack.Group>
    <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
    <Stack.Screen
      name="OrganisationDetail"
      component={OrganisationDetailScreen}
    />
    <Stack.Screen name="ApplicationForm" component={ApplicationFormScreen} />
    <Stack.Screen name="ApplicationSent" component={ApplicationSentScreen} />
    <Stack.Screen name="ApplicationList" component={ApplicationListScreen} />
    <Stack.Screen
      name="ApplicationDetail"
      component={ApplicationDetailScreen}
    />
  </Stack.Group>
);
