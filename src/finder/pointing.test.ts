import {
  computeSampleFromRotation,
  computeSampleFromVectors,
  filterGravity,
} from './pointing';

describe('computeSampleFromRotation', () => {
  const FLAT = { alpha: 0, beta: 0, gamma: 0, timestamp: 1 };

  it('points north when alpha equals northAlphaRad', () => {
    const sample = computeSampleFromRotation({ ...FLAT, alpha: 2 }, 2);

    expect(sample?.topEdge.north).toBe(1);
  });

  it.each(['alpha', 'beta', 'gamma', 'timestamp'])(
    'returns null when %s is not finite',
    (field) => {
      expect(
        computeSampleFromRotation({ ...FLAT, [field]: NaN }, 0),
      ).toBeNull();
      expect(
        computeSampleFromRotation({ ...FLAT, [field]: Infinity }, 0),
      ).toBeNull();
    },
  );

  it.each([Math.PI / 2, -Math.PI / 2])(
    'returns null at gimbal lock, beta = %d',
    (beta) => {
      expect(computeSampleFromRotation({ ...FLAT, beta }, 0)).toBeNull();
    },
  );
});

describe('computeSampleFromVectors', () => {
  const GRAVITY = { x: 0, y: 0, z: 1, timestamp: 1 };
  const FIELD = { x: 0, y: 20, z: -44 };

  it('does not depend on the magnitude of gravity', () => {
    expect(computeSampleFromVectors({ ...GRAVITY, z: 2 }, FIELD)).toEqual(
      computeSampleFromVectors(GRAVITY, FIELD),
    );
  });

  it('returns null when gravity is zero', () => {
    expect(computeSampleFromVectors({ ...GRAVITY, z: 0 }, FIELD)).toBeNull();
  });

  it.each([
    ['zero', { x: 0, y: 0, z: 0 }],
    ['parallel to gravity', { x: 0, y: 0, z: -55 }],
    ['not finite', { ...FIELD, x: NaN }],
  ])('returns null when the field is %s', (_description, field) => {
    expect(computeSampleFromVectors(GRAVITY, field)).toBeNull();
  });
});

describe('filterGravity', () => {
  const PREVIOUS = { x: 0, y: 0, z: 0, timestamp: 1 };
  const STEP = { x: 1, y: 1, z: 1 };

  it('covers 63% of a step in 80 ms', () => {
    const component = expect.closeTo(0.63, 2);

    expect(filterGravity(PREVIOUS, { ...STEP, timestamp: 1.08 })).toEqual({
      x: component,
      y: component,
      z: component,
      timestamp: 1.08,
    });
  });

  it('takes the new value after a long gap', () => {
    expect(filterGravity(PREVIOUS, { ...STEP, timestamp: 60 })).toMatchObject(
      STEP,
    );
  });

  it('keeps the previous value when the timestamp decreases', () => {
    expect(filterGravity(PREVIOUS, { ...STEP, timestamp: 0 }).x).toBe(0);
  });
});
