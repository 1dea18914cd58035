import { act, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton } from '../../../dev/testing/interactions';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { createUser } from '../../../dev/testing/routes/accounts';
import { createBloodRequest } from '../../../dev/testing/routes/blood';
import { BloodRequestCard } from './BloodRequestCard';

test('the share sheet closes when a list recycles the card for another request', async () => {
  let setRequest;
  function RecycledCard() {
    const [request, setState] = useState(createBloodRequest);
    setRequest = setState;
    return <BloodRequestCard request={request} />;
  }
  const server = createServer(createUser({ communityIds: ['campus'] }));
  await renderComponent(<RecycledCard />, { server });
  await pressButton('Share this call');
  await screen.findByText('Send a link');

  await act(async () => setRequest(createBloodRequest()));

  await waitFor(() => expect(screen.queryByText('Send a link')).toBeNull());
});
