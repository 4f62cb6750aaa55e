import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushGateway } from '../push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const data = { kind: 'grade', id: 'exam' };
const tapAt = date => ({
  notification: { date, request: { identifier: 'same', content: { data } } },
});

afterEach(() => jest.resetAllMocks());

function listenAfterColdStart() {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(tapAt(1));
  createPushGateway().onOpen(listener);
  return { listener, emit: Notifications.addNotificationResponseReceivedListener.mock.calls[0][0] };
}

test.each([
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undecided'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'granted', granted: true }, 'granted'],
])('%j is %s', async (status, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await createPushGateway().permission()).toBe(permission);
});

test('Android has its channel before permission is asked for', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted:
      Platform.OS === 'ios' || Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await createPushGateway().requestPermission()).toBe('granted');
});

test("the device's own token comes with its platform", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'abc' });
  expect(await createPushGateway().register()).toEqual({ token: 'abc', platform: Platform.OS });
});

test('the tap that started the app is delivered once, though it is reported twice', () => {
  const { listener, emit } = listenAfterColdStart();
  emit(tapAt(1));
  expect(listener.mock.calls).toMatchObject([[{ data }]]);
});

test('the tap that started the app is cleared for the next start', () => {
  listenAfterColdStart();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a later push about the same thing opens too', () => {
  const { listener, emit } = listenAfterColdStart();
  emit(tapAt(2));
  expect(listener).toHaveBeenCalledTimes(2);
});
