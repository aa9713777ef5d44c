import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, ScrollView, Text } from 'react-native';

import { renderScreen } from '../../../test/render-screen.tsx';
import { Sheet } from './Sheet.tsx';
import { TextField } from './TextField.tsx';

async function renderSheet(onClose = jest.fn()) {
  await renderScreen(
    <>
      <Text>Behind</Text>
      <Sheet title="Details" onClose={onClose}>
        <TextField label="Note" value="" />
      </Sheet>
    </>,
  );
}

describe('Sheet', () => {
  it('asks its parent to close it', async () => {
    const onClose = jest.fn();
    await renderSheet(onClose);

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('announces its title to a screen reader', async () => {
    await renderSheet();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Details');
  });

  it('scrolls to its end when the keyboard opens', async () => {
    await renderSheet();

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
  });

  it('hides the screen behind it from screen readers', async () => {
    await renderSheet();

    expect(screen.queryByText('Behind')).not.toBeOnTheScreen();
  });
});
