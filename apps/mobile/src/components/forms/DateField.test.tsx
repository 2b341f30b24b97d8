import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from '@/device/AndroidDatePicker';
import type { DeviceServices } from '@/device/DeviceServices';
import { IosDatePicker } from '@/device/IosDatePicker';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { DateField } from './DateField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const JUST_AFTER_MIDNIGHT = new Date(2027, 2, 1, 0, 30);
const CHANGE_EVENT = { nativeEvent: { timestamp: JUST_AFTER_MIDNIGHT.getTime(), utcOffset: 0 } };

function openPicker(DatePicker: DeviceServices['DatePicker']) {
  const onChange = jest.fn();
  renderWithProviders(<DateField label="Due date" value={null} onChange={onChange} />, {
    deviceServices: { DatePicker },
  });
  fireEvent.press(screen.getByRole('button', { name: /^Due date/ }));
  return onChange;
}

beforeEach(() => openDialog.mockClear());

describe('with the Android dialog', () => {
  it('leaves the date unset and stays closed after a cancel', () => {
    const onChange = openPicker(AndroidDatePicker);

    act(() => openDialog.mock.calls[0]![0].onDismiss!());

    expect(onChange).not.toHaveBeenCalled();
    expect(openDialog).toHaveBeenCalledTimes(1);
    expect(screen.UNSAFE_queryByType(AndroidDatePicker)).toBeNull();
  });

  it('does not open the dialog again when the form renders again', () => {
    openPicker(AndroidDatePicker);

    screen.rerender(<DateField label="Due date" value={null} onChange={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('reports the local calendar day', () => {
    const onChange = openPicker(AndroidDatePicker);

    act(() => openDialog.mock.calls[0]![0].onValueChange!(CHANGE_EVENT, JUST_AFTER_MIDNIGHT));

    expect(onChange).toHaveBeenCalledWith('2027-03-01');
  });
});

describe('with the iOS calendar', () => {
  it('reports the local calendar day only after Done', () => {
    const onChange = openPicker(IosDatePicker);

    const calendar = screen.UNSAFE_getByType(DateTimePicker);
    fireEvent(calendar, 'valueChange', CHANGE_EVENT, JUST_AFTER_MIDNIGHT);
    expect(onChange).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange).toHaveBeenCalledWith('2027-03-01');
  });
});
