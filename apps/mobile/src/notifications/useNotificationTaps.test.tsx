import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import { buildId, DISPATCHER, MOVE_ID } from '@tiedown/dev/builders';

import { ServicesContext } from '@/context/ServicesContext';
import { SCREEN_OPTIONS, Stack } from '@/navigation/navigators';

import { buildNotification } from './buildNotification';
import { useNotificationTaps } from './useNotificationTaps';

const MOVE = { moveId: MOVE_ID, reference: 'TD-1001', customerName: 'Lakeside Auto Group' };
const MESSAGE = {
  messageId: buildId(2),
  fromUserId: DISPATCHER.id,
  senderName: 'Dee',
  preview: 'Hi',
};

function Tabs() {
  useNotificationTaps();

  return null;
}

/** Resolves to the route that is open after a tap on a notification has launched the app. */
async function launchByTap(data) {
  const navigationRef = createNavigationContainerRef();
  const notifications = { onTap: (handler) => handler(data) };

  await renderAsync(
    <ServicesContext value={{ notifications }}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {['MoveDetail', 'Notifications', 'Thread'].map((name) => (
            <Stack.Screen key={name} name={name} children={() => null} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );

  return navigationRef.getCurrentRoute();
}

test.each([
  ['move_assigned', MOVE, { name: 'MoveDetail', params: { moveId: MOVE_ID } }],
  ['move_changed', MOVE, { name: 'MoveDetail', params: { moveId: MOVE_ID } }],
  ['move_withdrawn', MOVE, { name: 'Notifications' }],
  ['message', MESSAGE, { name: 'Thread', params: { userId: DISPATCHER.id } }],
])('opens the subject of a %s notification', async (kind, fields, expectedRoute) => {
  expect(await launchByTap({ kind, ...fields })).toMatchObject(expectedRoute);
});

test('ignores a notification with other data', async () => {
  expect(await launchByTap({})).toMatchObject({ name: 'Tabs' });
});

test('the notification of a handover says to open the app', () => {
  const { body } = buildNotification({ kind: 'move_assigned', isHandover: true, ...MOVE });

  expect(body).toContain('Open Tiedown now to start sharing your location');
});
