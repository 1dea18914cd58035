import { BrandDetailScreen } from '../screens/give/BrandDetailScreen';
import { BrandListScreen } from '../screens/give/BrandListScreen';
import { DonationDetailScreen } from '../screens/give/DonationDetailScreen';
import { DonationListScreen } from '../screens/give/DonationListScreen';
import { GivingGuideScreen } from '../screens/give/GivingGuideScreen';
import { ProductCompareScreen } from '../screens/give/ProductCompareScreen';
import { RootStack } from './RootStack';

export const giveStack = (
  <RootStack.Group>
    <RootStack.Screen name="BrandList" component={BrandListScreen} />
    <RootStack.Screen name="BrandDetail" component={BrandDetailScreen} />
    <RootStack.Screen name="ProductCompare" component={ProductCompareScreen} />
    <RootStack.Screen name="DonationList" component={DonationListScreen} />
    <RootStack.Screen name="DonationDetail" component={DonationDetailScreen} />
    <RootStack.Screen name="GivingGuide" component={GivingGuideScreen} />
  </RootStack.Group>
);
