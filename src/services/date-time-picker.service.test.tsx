import { createPickerProps } from '@test/picker-props';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DeviceDateTimePicker } from './date-time-picker.service';
import type { DateTimePickerProps } from './types';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const InsetsProvider = ({ children }: PropsWithChildren) => (
  <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
);

const renderPicker = (overrides?: Partial<DateTimePickerProps>) => {
  const props = createPickerProps(overrides);
  render(<DeviceDateTimePicker {...props} />, { wrapper: InsetsProvider });
  return props;
};

const getWheels = () => screen.getByTestId('picker-wheels');

const selectDate = (iso: string) =>
  fireEvent(getWheels(), 'change', {
    nativeEvent: { timestamp: Date.parse(iso) },
  });

const pressButton = (name: string) =>
  fireEvent.press(screen.getByRole('button', { name }));

describe('DeviceDateTimePicker on iOS', () => {
  it('shows the local date and time of the given time zone', () => {
    renderPicker();

    expect(getWheels().props).toMatchObject({
      date: Date.parse('2027-01-17T21:40:30Z'),
      timeZoneName: 'UTC',
    });
  });

  it.each([
    [true, 'en_GB'],
    [false, 'en_US'],
  ])('maps clock24h %s to the locale %s', (clock24h, locale) => {
    renderPicker({ mode: 'time', clock24h });

    expect(getWheels()).toHaveProp('locale', locale);
  });

  it('confirms only the last selection, on Done', () => {
    const { onConfirm } = renderPicker();

    selectDate('2027-02-02T21:40Z');
    selectDate('2027-02-03T21:40Z');
    pressButton('Done');

    expect(jest.mocked(onConfirm).mock.calls).toEqual([
      [Date.parse('2027-02-03T21:40:30-05:00')],
    ]);
  });

  it('discards the selection on Cancel', () => {
    const { onCancel, onConfirm } = renderPicker();

    selectDate('2027-02-03T21:40Z');
    pressButton('Cancel');

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('cancels on a press of the backdrop', () => {
    const { onCancel } = renderPicker();

    fireEvent.press(screen.getByTestId('picker-backdrop'));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it("cancels on VoiceOver's escape gesture", () => {
    const { onCancel } = renderPicker();

    fireEvent(screen.getByRole('header'), 'accessibilityEscape');

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('keeps the selection when valueMs changes', () => {
    const { valueMs } = renderPicker();
    selectDate('2027-02-03T21:40Z');

    screen.rerender(
      <DeviceDateTimePicker
        {...createPickerProps({ valueMs: valueMs + 1000 })}
      />,
    );

    expect(getWheels()).toHaveProp('date', Date.parse('2027-02-03T21:40Z'));
  });

  it('keeps the buttons above the home indicator', () => {
    renderPicker();

    expect(screen.getByTestId('picker-sheet')).toHaveStyle({
      paddingBottom: INSETS.bottom,
    });
  });
});
