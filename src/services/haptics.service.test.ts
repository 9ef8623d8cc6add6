import { impactAsync } from 'expo-haptics';

import { deviceHaptics } from './haptics.service';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

describe('deviceHaptics', () => {
  it('plays one medium impact', async () => {
    jest.mocked(impactAsync).mockReset().mockResolvedValue();

    await deviceHaptics.playImpact();

    expect(jest.mocked(impactAsync).mock.calls).toEqual([['medium']]);
  });

  it('resolves when impactAsync rejects', async () => {
    jest
      .mocked(impactAsync)
      .mockRejectedValue(new Error('Vibrator unavailable'));

    await expect(deviceHaptics.playImpact()).resolves.toBeUndefined();
  });
});
