import type { DateTimePickerProps } from '@/services/types';

/** The default value is 2027-01-17 21:40:30 in New York, which is the 18th in UTC. */
export const createPickerProps = (
  overrides: Partial<DateTimePickerProps> = {},
): DateTimePickerProps => ({
  mode: 'date',
  valueMs: Date.parse('2027-01-17T21:40:30-05:00'),
  timezone: 'America/New_York',
  clock24h: true,
  minimumMs: Date.parse('1900-01-01T00:00:00-05:00'),
  maximumMs: Date.parse('2100-12-31T12:00:00-05:00'),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
  ...overrides,
});
