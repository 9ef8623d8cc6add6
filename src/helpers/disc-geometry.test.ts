import {
  buildLitPath,
  buildMaskLayers,
  computeTerminatorRatio,
  formatDiscRotation,
  getPrincipalPhaseAppearance,
  roundIllumination,
} from './disc-geometry';

const ILLUMINATIONS_PCT = [0, 0.1, 1, 10, 50, 90, 99, 99.9, 100];

describe('computeTerminatorRatio', () => {
  it.each([
    [0, -1],
    [50, 0],
    [100, 1],
  ])('maps %d percent to %d', (illuminationPct, expected) => {
    expect(computeTerminatorRatio(illuminationPct)).toBe(expected);
  });
});

describe('buildLitPath', () => {
  it('curves the terminator of a crescent towards the bright limb', () => {
    expect(buildLitPath(-0.98)).toBe(
      'M-100 0A100 100 0 0 1 100 0A100 98.00 0 0 0 -100 0Z',
    );
  });

  it('curves the terminator of a gibbous moon away from the bright limb', () => {
    expect(buildLitPath(0.4)).toBe(
      'M-100 0A100 100 0 0 1 100 0A100 40.00 0 0 1 -100 0Z',
    );
  });
});

describe('buildMaskLayers', () => {
  const getRatios = (illuminationPct) =>
    buildMaskLayers(illuminationPct, 32).map((layer) => layer.terminatorRatio);

  it('raises the stacked opacity in equal steps', () => {
    let opacity = 0;

    const stackedOpacities = buildMaskLayers(50, 4).map(
      (layer) => (opacity += (1 - opacity) * layer.opacity),
    );

    expect(stackedOpacities).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it.each(ILLUMINATIONS_PCT)(
    'orders the layers from largest to smallest at %d percent',
    (illuminationPct) => {
      const ratios = getRatios(illuminationPct);

      expect(ratios).toEqual([...ratios].sort((left, right) => right - left));
    },
  );

  it.each(ILLUMINATIONS_PCT)(
    'spans the true terminator at %d percent',
    (illuminationPct) => {
      const ratios = getRatios(illuminationPct);
      const trueRatio = computeTerminatorRatio(illuminationPct);

      expect(ratios[0]).toBeGreaterThanOrEqual(trueRatio);
      expect(ratios.at(-1)).toBeLessThanOrEqual(trueRatio);
    },
  );

  it('leaves an opaque region in a 1% crescent', () => {
    expect(getRatios(1).at(-1)).toBeGreaterThan(-0.995);
  });

  it('lights the whole disc at full moon', () => {
    expect(new Set(getRatios(100))).toEqual(new Set([1]));
  });

  it('lights nothing at new moon', () => {
    expect(new Set(getRatios(0))).toEqual(new Set([-1]));
  });
});

describe('roundIllumination', () => {
  it('returns one value for nearby quarter phases', () => {
    expect(roundIllumination(50.1)).toBe(roundIllumination(49.9));
  });

  it('keeps the width of a thin crescent', () => {
    expect(roundIllumination(0.3)).toBeCloseTo(0.3, 1);
  });
});

describe('formatDiscRotation', () => {
  it('negates a counterclockwise angle', () => {
    expect(formatDiscRotation(90)).toBe('rotate(-90.0)');
  });
});

describe('getPrincipalPhaseAppearance', () => {
  it('lights the first quarter on the right in the north', () => {
    expect(getPrincipalPhaseAppearance('firstQuarter', 51)).toEqual({
      illuminationPct: 50,
      brightLimbAngleDeg: 270,
      northPoleAngleDeg: 0,
    });
  });

  it('inverts the first quarter in the south', () => {
    expect(getPrincipalPhaseAppearance('firstQuarter', -34)).toEqual({
      illuminationPct: 50,
      brightLimbAngleDeg: 90,
      northPoleAngleDeg: 180,
    });
  });
});
