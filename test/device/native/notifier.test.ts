import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from '@/device/native/notifier';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const alertTime = new Date(2031, 0, 31, 9);
const payload = { recordId: 'record-1', key: 'key-1' };

beforeEach(() => jest.clearAllMocks());

it('schedules on iOS by local wall-clock time, with January as month 1', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createNotifier().schedule(alertTime, 'Title', 'Body', payload);

  expect(notifications.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
    type: 'calendar',
    year: 2031,
    month: 1,
    day: 31,
    hour: 9,
    minute: 0,
  });
});

it('schedules on Android by date, on the channel that it creates', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createNotifier().schedule(alertTime, 'Title', 'Body', payload);

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  expect(notifications.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
    type: 'date',
    date: alertTime,
    channelId: 'reminders',
  });
});

it.each([
  { status: 'granted', canAskAgain: true, expected: 'granted' },
  { status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
  { status: 'denied', canAskAgain: true, expected: 'undetermined' },
  { status: 'denied', canAskAgain: false, expected: 'denied' },
])('reports status $status with canAskAgain $canAskAgain as $expected', async ({ expected, ...response }) => {
  notifications.getPermissionsAsync.mockResolvedValue(response as Notifications.NotificationPermissionsStatus);

  expect(await createNotifier().getPermission()).toBe(expected);
});

it('reports the launching tap once when it also arrives as an event', () => {
  const request = { identifier: 'notification-1', content: { data: payload } };
  const response = { notification: { request } } as unknown as Notifications.NotificationResponse;
  notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  createNotifier().subscribeToTaps(listener);
  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);

  expect(listener.mock.calls).toEqual([['record-1']]);
});
