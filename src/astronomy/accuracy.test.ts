import { ACCURACY_MEASURES } from '@test/accuracy-measures';

describe('accuracy against JPL DE421', () => {
  it.each(ACCURACY_MEASURES)(
    '$name: the error is at most $limit$unit on every row',
    ({ computeErrors, limit }) => {
      const errors = computeErrors();

      expect(errors).not.toHaveLength(0);
      expect(Math.max(...errors)).toBeLessThanOrEqual(limit);
    },
  );
});
