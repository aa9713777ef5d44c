import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CrashBoundary } from './CrashBoundary.tsx';

describe('CrashBoundary', () => {
  it('renders its children again after a retry', () => {
    jest.spyOn(console, 'error').mockImplementation();
    const Content = jest.fn(() => {
      throw new Error('render failed');
    });
    render(
      <CrashBoundary>
        <Content />
      </CrashBoundary>,
    );

    Content.mockImplementation(() => <Text>Recovered</Text>);
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
