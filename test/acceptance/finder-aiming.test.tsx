import { SAMPLE_INTERVAL_MS } from '@test/fakes/fake-orientation-source';
import { HOME } from '@test/fakes/sample-locations';
import {
  advanceFrames,
  getBackdropOpacity,
  getInstrument,
  getRotationDeg,
  MOON_POSE,
  movePhone,
  renderFinder,
} from '@test/support/finder';
import { advanceTime, pressButton } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

describe('aiming the Finder', () => {
  it('acceptance check 6: Finder with a mocked heading equal to the moon azimuth and pitch equal to its altitude', async () => {
    const { services } = await renderFinder();

    await movePhone(services, MOON_POSE);

    expect(screen.getByText('On target')).toBeOnTheScreen();
    expect(getBackdropOpacity()).toBe(1);
    expect(services.haptics.impactCount).toBe(1);

    await movePhone(services, { headingDeg: MOON_POSE.headingDeg + 7 });

    expect(screen.getByText('Turn left')).toBeOnTheScreen();
    expect(getBackdropOpacity()).toBe(0);
    expect(services.haptics.impactCount).toBe(1);
  });

  it('plays no second haptic while the heading varies across the tolerance', async () => {
    const { services } = await renderFinder({ compass: MOON_POSE });

    await movePhone(services, { headingDeg: MOON_POSE.headingDeg + 5.7 });
    await movePhone(services, MOON_POSE);

    expect(services.haptics.impactCount).toBe(1);
  });

  it('announces the on-target state to screen readers', async () => {
    const { services } = await renderFinder();

    await movePhone(services, MOON_POSE);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'On target',
    );
  });

  it('announces no instruction while left and right alternate behind the user', async () => {
    const { services } = await renderFinder();
    AccessibilityInfo.announceForAccessibility.mockClear();

    for (const offsetDeg of [-5, 5, -5, 5, -5, 5]) {
      services.orientationSource.update({
        headingDeg: MOON_POSE.headingDeg + 180 + offsetDeg,
      });
      await advanceFrames(400);
    }

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('announces an instruction that persists', async () => {
    const { services } = await renderFinder();

    await movePhone(services, { headingDeg: MOON_POSE.headingDeg + 40 });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Turn left',
    );
  });

  it('uses the tolerance from the settings', async () => {
    await renderFinder({
      compass: { ...MOON_POSE, headingDeg: MOON_POSE.headingDeg + 9 },
      stored: { settings: { targetToleranceDeg: 10 } },
    });

    expect(screen.getByText('On target')).toBeOnTheScreen();
  });

  it.each([
    [94, 31, 'Turn right', 'then tilt up 24°'],
    [200, 55, 'Turn left', 'and keep this tilt'],
    [136, 31, 'Tilt up', '24° to go'],
    [136, 70, 'Tilt down', '15° to go'],
  ])(
    'guides heading %d and pitch %d with "%s"',
    async (headingDeg, pitchDeg, title, detail) => {
      await renderFinder({ compass: { headingDeg, pitchDeg } });

      expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
      expect(screen.getByText(detail)).toBeOnTheScreen();
    },
  );

  it('opens Moon from the readout of both deltas', async () => {
    const { getPathname } = await renderFinder();

    await pressButton(/Azimuth: 42° right.*Altitude: 24° up/);

    expect(getPathname()).toBe('/moon');
  });

  it('rotates the ring against the heading', async () => {
    await renderFinder({ compass: { headingDeg: 94 } });

    expect(getRotationDeg('compass-dial')).toBeCloseTo(-94, 0);
  });

  it('rotates the arrow by the moon azimuth minus the heading', async () => {
    await renderFinder({ compass: { headingDeg: 94 } });

    expect(getRotationDeg('arrow')).toBeCloseTo(42, 0);
  });

  it('aligns the level line with the moon when the pitch equals its altitude', async () => {
    await renderFinder({ compass: MOON_POSE });

    const [line] = getAnimatedStyle(getInstrument('level-pitch')).transform;
    const [moon] = getInstrument('level-moon').props.style.transform;
    expect(line.translateY).toBeCloseTo(moon.translateY, 0);
  });

  it('rotates the ring the shortest way across north', async () => {
    const { services } = await renderFinder({ compass: { headingDeg: 358 } });
    const startDeg = getRotationDeg('compass-dial');
    const rotationsDeg = [];

    for (const headingDeg of [359, 1, 2, 2, 2, 2]) {
      services.orientationSource.update({ headingDeg });
      await advanceTime(SAMPLE_INTERVAL_MS);
      rotationsDeg.push(Math.abs(getRotationDeg('compass-dial') - startDeg));
    }

    expect(Math.max(...rotationsDeg)).toBeGreaterThan(2);
    expect(Math.max(...rotationsDeg)).toBeLessThanOrEqual(4);
  });

  it('is on target near the zenith with the heading 30° off', async () => {
    await renderFinder({
      time: '2027-01-20T03:00:00Z',
      gps: { coordinates: { latitude: 25.76, longitude: -80.19 } },
      compass: { headingDeg: 64, pitchDeg: 87.7 },
    });

    expect(screen.getByText('On target')).toBeOnTheScreen();
    expect(screen.getByText('30° left')).toBeOnTheScreen();
  });

  it('asks for the top edge while the phone is held like a camera', async () => {
    await renderFinder({ compass: { ...MOON_POSE, isScreenDown: true } });

    expect(
      screen.getByText('Point the top edge of your phone at the moon'),
    ).toBeOnTheScreen();
  });

  it('corrects the heading with the declination at the phone, not at the shown location', async () => {
    await renderFinder({
      gps: { coordinates: { latitude: 47.61, longitude: -122.33 } },
      compass: { headingDeg: 90 },
      stored: {
        savedLocations: [HOME],
        settings: { locationSource: 'saved', defaultLocationId: HOME.id },
      },
    });

    expect(screen.getByText('90° E · True north')).toBeOnTheScreen();
  });

  it('works with a saved location and location permission denied', async () => {
    await renderFinder({
      gps: { foreground: 'denied' },
      compass: MOON_POSE,
      stored: { savedLocations: [HOME] },
    });

    expect(screen.getByText('On target')).toBeOnTheScreen();
  });
});
