import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createServer } from '../../../../dev/testing/createServer';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createUser } from '../../../../dev/testing/routes/accounts';
import {
  addCommunityRoutes,
  createCommunity,
} from '../../../../dev/testing/routes/communities';

const community = createCommunity();
const MEMBERSHIP_URL = '/communities/{community_id}/membership';

function renderRoute(routeName, params, userOverrides) {
  const server = createServer(createUser(userOverrides));
  addCommunityRoutes(server, [community]);
  return renderScreen(routeName, params, { server });
}

const renderDetail = () =>
  renderRoute('CommunityDetail', { communityId: community.id });

async function submitCode(text) {
  await renderRoute('CommunityJoinForm');
  await userEvent.paste(await screen.findByLabelText('Invitation code'), text);
  await pressButton('Find community');
}

test.each(['camp-2345', 'CAMP ٢٣٤٥', community.inviteUrl])(
  'the input "%s" opens the invitation',
  async text => {
    await submitCode(text);

    expect(await screen.findByText('You’re invited')).toBeOnTheScreen();
  },
);

test.each([
  ['CAMP', /Enter all 8 characters/],
  ['CAMP0000', /No community has this code/],
])(
  'the code %s is refused and stays in the field',
  async (code, expectedError) => {
    await submitCode(code);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(code)).toBeOnTheScreen();
  },
);

test('an invitation that arrives after going back replaces no screen', async () => {
  const { server } = await renderRoute('CommunityJoinForm');
  let sendResponse;
  server.on(
    'GET',
    '/community-invites/{code}',
    () => new Promise(resolve => (sendResponse = resolve)),
  );
  await userEvent.paste(
    await screen.findByLabelText('Invitation code'),
    community.joinCode,
  );
  await pressButton('Find community');

  await pressButton('Back');
  await act(async () => sendResponse(community));

  expect(screen.getByRole('tab', { name: 'Me' })).toBeOnTheScreen();
});

test('an invitation link joins after confirmation and opens the shared total', async () => {
  const { services } = await renderRoute('CommunityList');

  await act(async () => services.links.receiveUrl(community.inviteUrl));
  await pressButton('Join community');

  expect(await screen.findByText('4,820')).toBeOnTheScreen();
});

test('an invitation offers a member to open the community', async () => {
  await renderRoute(
    'CommunityInvite',
    { code: community.joinCode },
    { communityIds: [community.id] },
  );

  expect(
    await screen.findByRole('button', { name: 'Open community' }),
  ).toBeOnTheScreen();
});

test('an outdated invitation is not requested again', async () => {
  const { runtime, server } = await renderRoute('CommunityInvite', {
    code: 'CAMP0000',
  });
  await screen.findByText('This invitation doesn’t work');

  await act(() => runtime.queryClient.invalidateQueries());

  expect(server.getRequests('GET', '/community-invites/{code}')).toHaveLength(
    1,
  );
});

test('inviting shares the invitation link', async () => {
  const { services } = await renderDetail();

  await pressButton('Invite friends');
  await pressButton('Share link');

  expect(services.sharing.store.getState().sharedContents).toMatchObject([
    { url: community.inviteUrl },
  ]);
});

test('leaving closes the community', async () => {
  const { server } = await renderDetail();

  await pressButton('Leave community');
  await pressButton('Yes, leave');

  await waitFor(() =>
    expect(screen.queryByText('Invite friends')).not.toBeOnTheScreen(),
  );
  expect(server.getRequests('DELETE', MEMBERSHIP_URL)).toHaveLength(1);
});

test('leaving keeps a screen that opened meanwhile on top', async () => {
  const { runtime, server } = await renderDetail();
  let sendResponse;
  server.on(
    'DELETE',
    MEMBERSHIP_URL,
    () => new Promise(resolve => (sendResponse = resolve)),
  );
  await pressButton('Leave community');
  await pressButton('Yes, leave');

  await act(async () => runtime.incomingLinks.openItem('donation', 'id'));
  await act(async () => sendResponse());

  expect(screen.getByRole('heading', { name: 'Donation' })).toBeOnTheScreen();
});

test('a failure to leave is displayed', async () => {
  const { runtime, server } = await renderDetail();
  server.respondWithError('DELETE', MEMBERSHIP_URL, 500, 'internal_error');

  await pressButton('Leave community');
  await pressButton('Yes, leave');

  expect(
    await screen.findByText(runtime.i18n.t('errors.internal_error')),
  ).toBeOnTheScreen();
});
