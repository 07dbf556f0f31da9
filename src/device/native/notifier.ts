import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/i18n';

import type { Notifier, ScheduledNotification } from '../Notifier';

const CHANNEL_ID = 'reminders';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('device.notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** iOS turns a date trigger into an interval, which ignores a change of time zone. Android has no calendar trigger. */
function createTrigger(at: Date): Notifications.NotificationTriggerInput {
  if (Platform.OS === 'android') {
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID };
  }
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    year: at.getFullYear(),
    month: at.getMonth() + 1,
    day: at.getDate(),
    hour: at.getHours(),
    minute: at.getMinutes(),
  };
}

function toScheduledNotification({ identifier, content }: Notifications.NotificationRequest): ScheduledNotification {
  return { id: identifier, recordId: String(content.data?.recordId), key: String(content.data?.key) };
}

export function createNotifier(): Notifier {
  // Without a handler, a notification that fires in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  let lastTappedId: string | undefined;

  return {
    async getPermission() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status === 'granted') return 'granted';
      // Android 13 and later report the status 'denied' before the first prompt too.
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      await createAndroidChannel();
      const { status } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return status === 'granted' ? 'granted' : 'denied';
    },

    async schedule(at, title, body, { recordId, key }) {
      await createAndroidChannel();
      return Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true, data: { recordId, key } },
        trigger: createTrigger(at),
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    listScheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(toScheduledNotification),

    async listDelivered() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => toScheduledNotification(request));
    },

    subscribeToTaps(listener) {
      // The tap that launches the app can arrive both as the last response and as an event.
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        const { id, recordId } = toScheduledNotification(notification.request);
        Notifications.clearLastNotificationResponse();
        if (id === lastTappedId) return;
        lastTappedId = id;
        listener(recordId);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
