import { applyRefraction } from './refraction';

describe('applyRefraction', () => {
  it('lifts an altitude of −34′ to the horizon', () => {
    expect(applyRefraction(-34 / 60)).toBeCloseTo(0, 1);
  });

  it('adds 1′ at 45°', () => {
    expect((applyRefraction(45) - 45) * 60).toBeCloseTo(1, 1);
  });

  it.each([90, -4, -5.11, -90])('leaves %d° unchanged', (altitudeDeg) => {
    expect(applyRefraction(altitudeDeg)).toBeCloseTo(altitudeDeg, 6);
  });

  it.each([-1, -4])('is continuous at %d°', (altitudeDeg) => {
    expect(applyRefraction(altitudeDeg - 1e-6)).toBeCloseTo(
      applyRefraction(altitudeDeg + 1e-6),
      4,
    );
  });
});
