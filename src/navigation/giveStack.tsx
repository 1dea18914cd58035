import { BrandDetailScreen } from '../screens/give/BrandDetailScreen';
import { BrandListScreen } from '../screens/give/BrandListScreen';
import { DonationDetailScreen } from '../screens/give/DonationDetailScreen';
import { DonationListScreen } from '../screens/give/DonationListScreen';
import { GivingGuideScreen } from '../screens/give/GivingGuideScreen';
import { ProductCompareScreen } from '../screens/give/ProductCompareScreen';
import { Stack } from './Stack';

export const giveStack = (
  <Stack.Group>
    <Stack.Screen name="BrandList" component={BrandListScreen} />
    <Stack.Screen name="BrandDetail" component={BrandDetailScreen} />
    <Stack.Screen name="ProductCompare" component={ProductCompareScreen} />
    <Stack.Screen name="DonationList" component={DonationListScreen} />
    <Stack.Screen name="DonationDetail" component={DonationDetailScreen} />
    <Stack.Screen name="GivingGuide" component={GivingGuideScreen} />
  </Stack.Group>
);
