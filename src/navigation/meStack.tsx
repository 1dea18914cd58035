import { CertificateDetailScreen } from '../screens/certificates/CertificateDetailScreen';
import { CertificateListScreen } from '../screens/certificates/CertificateListScreen';
import { Stack } from './Stack';

export const meStack = (
  <Stack.Group>
    <Stack.Screen name="CertificateList" component={CertificateListScreen} />
    <Stack.Screen
      name="CertificateDetail"
      component={CertificateDetailScreen}
    />
  </Stack.Group>
);
