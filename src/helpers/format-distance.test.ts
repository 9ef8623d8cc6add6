import { formatDistance } from './format-distance';

describe('formatDistance', () => {
  it('rounds and groups kilometres', () => {
    expect(formatDistance(371385.6, 'km')).toBe('371,386 km');
  });

  it('converts to international miles', () => {
    expect(formatDistance(384400, 'mi')).toBe('238,855 mi');
  });
});
