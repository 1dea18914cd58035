import { EventDetailScreen } from '../screens/events/EventDetailScreen';
import { TicketListScreen } from '../screens/events/TicketListScreen';
import { RootStack } from './RootStack';

export const eventsStack = (
  <RootStack.Group>
    <RootStack.Screen name="EventDetail" component={EventDetailScreen} />
    <RootStack.Screen name="TicketList" component={TicketListScreen} />
  </RootStack.Group>
);
