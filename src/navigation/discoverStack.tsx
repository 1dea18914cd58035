import { ApplicationDetailScreen } from '../screens/discover/ApplicationDetailScreen';
import { ApplicationFormScreen } from '../screens/discover/ApplicationFormScreen';
import { ApplicationListScreen } from '../screens/discover/ApplicationListScreen';
import { ApplicationSentScreen } from '../screens/discover/ApplicationSentScreen';
import { ListingDetailScreen } from '../screens/discover/ListingDetailScreen';
import { OrganisationDetailScreen } from '../screens/discover/OrganisationDetailScreen';
import { RootStack } from './RootStack';

export const discoverStack = (
  <RootStack.Group>
    <RootStack.Screen name="ListingDetail" component={ListingDetailScreen} />
    <RootStack.Screen
      name="OrganisationDetail"
      component={OrganisationDetailScreen}
    />
    <RootStack.Screen
      name="ApplicationForm"
      component={ApplicationFormScreen}
    />
    <RootStack.Screen
      name="ApplicationSent"
      component={ApplicationSentScreen}
    />
    <RootStack.Screen
      name="ApplicationList"
      component={ApplicationListScreen}
    />
    <RootStack.Screen
      name="ApplicationDetail"
      component={ApplicationDetailScreen}
    />
  </RootStack.Group>
);
