import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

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

  it('hides the screen behind it from screen readers', async () => {
    await renderSheet();

    expect(screen.queryByText('Behind')).not.toBeOnTheScreen();
  });
});
