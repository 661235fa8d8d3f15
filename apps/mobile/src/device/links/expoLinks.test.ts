import { Linking, Platform } from 'react-native';

import { expoLinks } from './expoLinks';

test.each([
  ['+1 (214) 555-0100', 'tel:+12145550100'],
  ['214.555.0100 ext. 12', 'tel:2145550100,12'],
])('dials %s as %s', async (phone, expectedUrl) => {
  await expoLinks.dialPhone(phone);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('resolves if the user cancels the call', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValueOnce(true);

  await expect(expoLinks.dialPhone('+12145550100')).resolves.toBeUndefined();
});

test('rejects on a device without a dialler', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValueOnce(false);

  await expect(expoLinks.dialPhone('+12145550100')).rejects.toThrow('Unable to open URL');
});

test.each([
  [{ lat: 32.7, lon: -96.8 }, '32.7,-96.8'],
  [{ address: 'A&B #4' }, 'A%26B%20%234'],
])("opens %j in the platform's maps app", async (destination, query) => {
  await expoLinks.openMaps(destination);

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({ ios: `maps://?daddr=${query}&dirflg=d`, android: `geo:0,0?q=${query}` }),
  );
});
