import { AttendeeListScreen } from '../screens/checkin/AttendeeListScreen';
import { CheckinCodeScreen } from '../screens/checkin/CheckinCodeScreen';
import { CheckinResultScreen } from '../screens/checkin/CheckinResultScreen';
import { CheckinScreen } from '../screens/checkin/CheckinScreen';
import { CheckinTagsScreen } from '../screens/checkin/CheckinTagsScreen';
import { StaffCheckinScreen } from '../screens/checkin/StaffCheckinScreen';
import { TicketScannerScreen } from '../screens/checkin/TicketScannerScreen';
import { Stack } from './Stack';

export const checkinStack = (
  <Stack.Group>
    <Stack.Screen name="Checkin" component={CheckinScreen} />
    <Stack.Screen name="CheckinResult" component={CheckinResultScreen} />
    <Stack.Screen name="StaffCheckin" component={StaffCheckinScreen} />
    <Stack.Screen name="TicketScanner" component={TicketScannerScreen} />
    <Stack.Screen name="AttendeeList" component={AttendeeListScreen} />
    <Stack.Screen name="CheckinCode" component={CheckinCodeScreen} />
    <Stack.Screen name="CheckinTags" component={CheckinTagsScreen} />
  </Stack.Group>
);
