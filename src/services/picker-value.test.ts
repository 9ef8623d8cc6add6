import { createPickerProps } from '@test/picker-props';

import { applyPickerDate, toNativePickerProps } from './picker-value';

describe('toNativePickerProps', () => {
  it('expresses the local value and limits in UTC', () => {
    expect(toNativePickerProps(createPickerProps())).toEqual({
      mode: 'date',
      value: new Date('2027-01-17T21:40:30Z'),
      minimumDate: new Date('1900-01-01T00:00:00Z'),
      maximumDate: new Date('2100-12-31T12:00:00Z'),
      timeZoneName: 'UTC',
    });
  });
});

describe('applyPickerDate', () => {
  it.each([
    [
      'keeps the time of day in date mode',
      'date',
      '2027-02-03T00:00Z',
      '2027-02-03T21:40:30-05:00',
    ],
    [
      'keeps the time of day across a DST change',
      'date',
      '2027-07-04T00:00Z',
      '2027-07-04T21:40:30-04:00',
    ],
    [
      'accepts a date before 1970',
      'date',
      '1969-07-20T00:00Z',
      '1969-07-20T21:40:30-04:00',
    ],
    [
      'keeps the local date in time mode',
      'time',
      '2000-01-01T06:15:45Z',
      '2027-01-17T06:15:00-05:00',
    ],
    [
      'clamps to minimumMs',
      'date',
      '1899-12-31T00:00Z',
      '1900-01-01T00:00:00-05:00',
    ],
    [
      'clamps to maximumMs',
      'date',
      '2100-12-31T00:00Z',
      '2100-12-31T12:00:00-05:00',
    ],
  ] as const)('%s', (_title, mode, pickerIso, expectedIso) => {
    const timeMs = applyPickerDate(
      createPickerProps({ mode }),
      new Date(pickerIso),
    );

    expect(timeMs).toBe(Date.parse(expectedIso));
  });

  it('moves a time that DST skips forward by the gap', () => {
    const props = createPickerProps({
      mode: 'time',
      valueMs: Date.parse('2027-03-14T12:00-04:00'),
    });

    expect(applyPickerDate(props, new Date('2027-03-14T02:30Z'))).toBe(
      Date.parse('2027-03-14T03:30-04:00'),
    );
  });

  it.each(['-04:00', '-05:00'])(
    'keeps the offset %s in the hour that DST repeats',
    (offset) => {
      const props = createPickerProps({
        mode: 'time',
        valueMs: Date.parse(`2027-11-07T01:30${offset}`),
      });

      expect(applyPickerDate(props, toNativePickerProps(props).value)).toBe(
        props.valueMs,
      );
    },
  );
});
