import { EventDetailScreen } from '../screens/events/EventDetailScreen';
import { TicketListScreen } from '../screens/events/TicketListScreen';
import { Stack } from './Stack';

export const eventsStack = (
  <Stack.Group>
    <Stack.Screen name="EventDetail" component={EventDetailScreen} />
    <Stack.Screen name="TicketList" component={TicketListScreen} />
  </Stack.Group>
);
