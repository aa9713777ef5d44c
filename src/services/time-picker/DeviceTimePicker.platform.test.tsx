import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { Sheet } from '../../components/ui/Sheet.tsx';
import { i18n } from '../../i18n/i18n.ts';
import { DeviceTimePicker } from './DeviceTimePicker.tsx';

jest.mock('../../components/ui/Sheet.tsx', () => ({ Sheet: 'Sheet' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const SELECTED_TIME = new Date(2026, 5, 1, 6, 45);

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

const driver = Platform.select({
  android: {
    chooseTime: () => getDialogOptions().onValueChange({}, SELECTED_TIME),
    dismissPicker: () => getDialogOptions().onDismiss(),
  },
  ios: {
    chooseTime: () => {
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, SELECTED_TIME);
      fireEvent.press(screen.getByText('Done'));
    },
    dismissPicker: () => fireEvent(screen.UNSAFE_getByType(Sheet), 'close'),
  },
});

function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  render(
    <I18nextProvider i18n={i18n}>
      <DeviceTimePicker title="Time" value={new Date(2026, 5, 1, 7, 30)} {...handlers} />
    </I18nextProvider>,
  );
  return handlers;
}

describe('DeviceTimePicker', () => {
  it('confirms the chosen time', () => {
    const { onConfirm } = renderPicker();
    driver.chooseTime();
    expect(onConfirm.mock.calls).toEqual([[SELECTED_TIME]]);
  });

  it('reports a dismissal', () => {
    const { onClose } = renderPicker();
    driver.dismissPicker();
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
