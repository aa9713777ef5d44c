import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a button, and lets the writes and requests that it starts run inside `act`. */
export async function pressAndFlush(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}
