import { AttendeeListScreen } from '../screens/checkin/AttendeeListScreen';
import { CheckinCodeScreen } from '../screens/checkin/CheckinCodeScreen';
import { CheckinResultScreen } from '../screens/checkin/CheckinResultScreen';
import { CheckinScreen } from '../screens/checkin/CheckinScreen';
import { CheckinTagsScreen } from '../screens/checkin/CheckinTagsScreen';
import { StaffCheckinScreen } from '../screens/checkin/StaffCheckinScreen';
import { TicketScannerScreen } from '../screens/checkin/TicketScannerScreen';
import { RootStack } from './RootStack';

export const checkinStack = (
  <RootStack.Group>
    <RootStack.Screen name="Checkin" component={CheckinScreen} />
    <RootStack.Screen name="CheckinResult" component={CheckinResultScreen} />
    <RootStack.Screen name="StaffCheckin" component={StaffCheckinScreen} />
    <RootStack.Screen name="TicketScanner" component={TicketScannerScreen} />
    <RootStack.Screen name="AttendeeList" component={AttendeeListScreen} />
    <RootStack.Screen name="CheckinCode" component={CheckinCodeScreen} />
    <RootStack.Screen name="CheckinTags" component={CheckinTagsScreen} />
  </RootStack.Group>
);
