import { createPickerProps } from '@test/picker-props';
import { act, render, screen } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';

import { DeviceDateTimePicker } from './date-time-picker.service';
import type { DateTimePickerProps } from './types';

// Only the native modules are replaced, so the library's JavaScript runs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const dialog = { open: jest.fn(), dismiss: jest.fn() };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      /^RNC.*Picker$/.test(name) ? dialog : registry.getEnforcing(name),
  };
});

const dialog = TurboModuleRegistry.getEnforcing('RNCDatePicker') as {
  open: jest.Mock;
  dismiss: jest.Mock;
};

let resolveDialog: (result: object) => void;

const closeDialog = (result: object) => act(async () => resolveDialog(result));

const renderPicker = (overrides?: Partial<DateTimePickerProps>) => {
  const props = createPickerProps(overrides);
  render(<DeviceDateTimePicker {...props} />);
  return props;
};

beforeEach(() => {
  dialog.dismiss.mockReset().mockResolvedValue(true);
  dialog.open.mockReset().mockReturnValue(
    new Promise((resolve) => {
      resolveDialog = resolve;
    }),
  );
});

describe('DeviceDateTimePicker on Android', () => {
  it('opens the dialog on the local date of the given time zone', () => {
    renderPicker();

    expect(dialog.open).toHaveBeenCalledWith(
      expect.objectContaining({
        value: Date.parse('2027-01-17T21:40:30Z'),
        minimumDate: Date.parse('1900-01-01T00:00Z'),
        timeZoneName: 'UTC',
      }),
    );
  });

  it.each([true, false])(
    'passes clock24h %s to the time dialog',
    (clock24h) => {
      renderPicker({ mode: 'time', clock24h });

      expect(dialog.open).toHaveBeenCalledWith(
        expect.objectContaining({ is24Hour: clock24h }),
      );
    },
  );

  it('confirms the selected time in the given time zone', async () => {
    const { onConfirm } = renderPicker({ mode: 'time' });

    await closeDialog({
      action: 'timeSetAction',
      timestamp: Date.parse('2027-01-17T06:15Z'),
    });

    expect(onConfirm).toHaveBeenCalledWith(
      Date.parse('2027-01-17T06:15-05:00'),
    );
  });

  it('cancels when the dialog is dismissed', async () => {
    const { onCancel } = renderPicker();

    await closeDialog({ action: 'dismissedAction' });

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('cancels when the dialog fails to open', async () => {
    const { onCancel } = renderPicker();

    await closeDialog(Promise.reject(new Error('E_NO_ACTIVITY')));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen when valueMs and the callbacks change', () => {
    const { valueMs } = renderPicker();

    screen.rerender(
      <DeviceDateTimePicker
        {...createPickerProps({ valueMs: valueMs + 1000 })}
      />,
    );

    expect(dialog.open).toHaveBeenCalledTimes(1);
    expect(dialog.dismiss).not.toHaveBeenCalled();
  });

  it('calls the onConfirm of the latest render', async () => {
    renderPicker();
    const latestProps = createPickerProps();
    screen.rerender(<DeviceDateTimePicker {...latestProps} />);

    await closeDialog({ action: 'dateSetAction', timestamp: 0 });

    expect(latestProps.onConfirm).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount without calling onCancel', async () => {
    const { onCancel } = renderPicker();

    screen.unmount();
    await closeDialog({ action: 'dismissedAction' });

    expect(dialog.dismiss).toHaveBeenCalledTimes(1);
    expect(onCancel).not.toHaveBeenCalled();
  });
});
