import { Linking } from 'react-native';

import { deviceSettings } from './settings.service';

describe('deviceSettings on Android', () => {
  it('opens the system page with the location switch', async () => {
    await deviceSettings.openLocationServicesSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
});
