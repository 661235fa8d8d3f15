import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import {
  buildCapturedPhoto,
  buildCheckInItem,
  buildExceptionItem,
  buildExpenseItem,
  buildMessageItem,
  buildReportItem,
  buildScanItem,
  PICKUP_STOP_ID,
  VEHICLE_ID,
} from '@tiedown/dev/builders';
import {
  createCarrier,
  expectAccessibleControls,
  listUnwrappedTexts,
  renderApp,
} from '@tiedown/dev/testing/app';

/** Gives `role` a move with records of most kinds, so that lists have rows. */
async function openApp(role) {
  const carrier = await createCarrier({ supportPhone: '+12145550142' });
  const user = carrier[role ?? 'driver'];
  const { id: moveId } = await carrier.createMove({ driverId: user.id });
  const photo = buildCapturedPhoto();

  await user.applyItems([
    buildCheckInItem({ moveId }),
    buildScanItem({ moveId }),
    buildReportItem({ moveId, photos: [photo], photoIds: [photo.id] }),
    buildExceptionItem({ moveId }),
    buildExpenseItem({ moveId }),
  ]);
  await carrier.dispatcher.applyItems([
    buildMessageItem({ id: randomUUID(), toUserId: user.id, body: 'Use gate 4' }),
  ]);

  const screens = describeScreens({ moveId, photoId: photo.id, userId: user.id });

  return { phone: await renderApp(role && user), screens };
}

/** Returns each route's `params`, and a `text` that shows once its content has loaded. */
function describeScreens({ moveId, photoId, userId }) {
  const email = 'driver@example.com';
  const stopParams = { moveId, stopId: PICKUP_STOP_ID };

  return {
    SignIn: { text: 'Forgot password?' },
    ForgotPassword: { text: 'Reset your password', params: { email } },
    CodeSignIn: { text: 'Check your email', params: { email } },
    CreateOrganisation: { text: 'Set up your company' },

    Today: { text: /^Continue at/ },
    ActiveMove: { text: 'Distance' },
    Board: { text: 'Create move' },
    LiveMap: { text: 'Live map' },
    Events: { text: /checked in/i },
    Messages: { text: /Use gate 4/ },
    More: { text: 'Sign out' },

    PhotoViewer: { text: '1 of 1', params: { moveId, photoIds: [photoId], index: 0 } },
    SyncStatus: { text: 'Sync now' },
    Thread: { text: /Use gate 4/, params: { userId } },
    Notifications: { text: /Use gate 4/ },
    Profile: { text: 'Security' },
    Settings: { text: 'Same as the phone' },
    ScannerHelp: { text: 'Scanner help' },
    ChangePassword: { text: 'Save password' },

    MoveDetail: { text: 'Distance', params: { moveId } },
    Stop: { text: 'Signatures', params: stopParams },
    Scan: { text: 'Type it instead', params: stopParams },
    Condition: { text: 'Save condition', params: { ...stopParams, vehicleId: VEHICLE_ID } },
    Signature: { text: 'Review and sign', params: stopParams },
    Exception: { text: 'Save exception', params: stopParams },
    ServiceRecord: { text: 'Save service record', params: { moveId, vehicleId: VEHICLE_ID } },
    Expense: { text: 'Save expense' },
    Expenses: { text: 'Total' },
    Documents: { text: /Documents/i, params: { moveId } },

    MoveForm: { text: /^Save/, params: { moveId } },
    MoveReview: { text: 'Approve', params: { moveId } },
    Compose: { text: 'Send message' },
    ImportMoves: { text: /^Import/ },
    Export: { text: /^Export/ },

    MyMoves: { text: /^Continue at/ },
    Users: { text: 'Luis Ortega' },
    InviteUser: { text: 'Dispatcher' },
    UserDetail: { text: '1 open move', params: { userId } },
    OrganisationSettings: { text: 'Save' },
  };
}

/** Opens each route that the navigator has registered, and checks the controls on it. */
async function expectAccessibleRoutes(routeNames, screens, openRoute) {
  expect(Object.keys(screens)).toEqual(expect.arrayContaining(routeNames));

  for (const routeName of routeNames) {
    const { text, params } = screens[routeName];

    try {
      await openRoute(routeName, params);
      await screen.findAllByText(text);
      expectAccessibleControls();
      expect(listUnwrappedTexts()).toEqual([]);
    } catch (error) {
      throw new Error(`route ${routeName} failed: ${error.message}`, { cause: error });
    }
  }
}

test('every control on a signed-out screen has a role and a label', async () => {
  const { phone, screens } = await openApp(null);

  await expectAccessibleRoutes(phone.getNavigationState().routeNames, screens, phone.navigate);
});

test.each(['driver', 'admin'])('every control on a %s tab has a role and a label', async (role) => {
  const { phone, screens } = await openApp(role);
  const [tabsRoute] = phone.getNavigationState().routes;

  await expectAccessibleRoutes(tabsRoute.state.routeNames, screens, (routeName) =>
    phone.navigate('Tabs', { screen: routeName }),
  );
});

// An administrator's navigator has the stack screens of every role.
test('every control on a stack screen has a role and a label', async () => {
  const { phone, screens } = await openApp('admin');
  const routeNames = phone.getNavigationState().routeNames.filter((name) => name !== 'Tabs');

  await expectAccessibleRoutes(routeNames, screens, async (routeName, params) => {
    await phone.navigate('Tabs');
    await phone.navigate(routeName, params);
  });
});
