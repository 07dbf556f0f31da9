import type { NotificationPermission, Notifier, ScheduledNotification } from '@/device/Notifier';

import { createListeners } from './createListeners';

export interface FakeNotification extends ScheduledNotification {
  at: Date;
  title: string;
  body: string;
}

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** The user's answer to the permission prompt, which appears only while `permission` is 'undetermined'. */
  promptAnswer: NotificationPermission;
  promptCount: number;
  scheduled: FakeNotification[];
  delivered: FakeNotification[];
  calls: { method: 'schedule' | 'cancel' | 'dismiss'; id: string }[];
  /** Fires every notification that is due at `time`. */
  deliverUntil(time: Date | number): void;
  /** Without a subscriber, this is the tap that launches the app. */
  tapNotification(recordId: string): void;
}

function omitContent({ id, recordId, key }: FakeNotification): ScheduledNotification {
  return { id, recordId, key };
}

export function createFakeNotifier(): FakeNotifier {
  const tapListeners = createListeners<string>();
  const pendingTaps: string[] = [];
  let lastId = 0;

  const notifier: FakeNotifier = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    scheduled: [],
    delivered: [],
    calls: [],
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') {
        notifier.promptCount += 1;
        notifier.permission = notifier.promptAnswer;
      }
      return notifier.permission;
    },
    async schedule(at, title, body, payload) {
      const id = `notification-${++lastId}`;
      notifier.calls.push({ method: 'schedule', id });
      notifier.scheduled.push({ ...payload, id, at, title, body });
      return id;
    },
    async cancel(id) {
      notifier.calls.push({ method: 'cancel', id });
      notifier.scheduled = notifier.scheduled.filter((notification) => notification.id !== id);
    },
    async dismiss(id) {
      notifier.calls.push({ method: 'dismiss', id });
      notifier.delivered = notifier.delivered.filter((notification) => notification.id !== id);
    },
    listScheduled: async () => notifier.scheduled.map(omitContent),
    listDelivered: async () => notifier.delivered.map(omitContent),
    subscribeToTaps(listener) {
      pendingTaps.splice(0).forEach((recordId) => listener(recordId));
      return tapListeners.subscribe(listener);
    },
    deliverUntil(time) {
      const isDue = ({ at }: FakeNotification) => at.getTime() <= Number(time);
      if (notifier.permission === 'granted') notifier.delivered.push(...notifier.scheduled.filter(isDue));
      notifier.scheduled = notifier.scheduled.filter((notification) => !isDue(notification));
    },
    tapNotification(recordId) {
      if (tapListeners.emit(recordId) === 0) pendingTaps.push(recordId);
    },
  };
  return notifier;
}
