import { act, screen, userEvent } from '@testing-library/react-native';
import type { FakeServices } from '../fakes';

/** Wait for the button whose accessible name matches `name`, then press it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Wait for the radio option whose accessible name matches `name`, then press it. */
export async function selectOption(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** Advance Jest's fake timers by `durationMs`, and render the updates that they cause. */
export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Disconnect the fake network, and render the updates that it causes. */
export async function disconnectNetwork({
  network,
}: FakeServices): Promise<void> {
  await act(async () => network.store.setState({ isConnected: false }));
}
