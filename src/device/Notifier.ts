/** 'undetermined' means that the system can still prompt. On Android that includes the state after one refusal. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationPayload {
  recordId: string;
  /** Identifies the notification's content and time, so that reconciliation can keep an unchanged one. */
  key: string;
}

export interface ScheduledNotification extends NotificationPayload {
  id: string;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Schedules a one-shot notification at the local wall-clock time of `at`, and returns its id. */
  schedule(at: Date, title: string, body: string, payload: NotificationPayload): Promise<string>;
  cancel(id: string): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Returns the delivered notifications that the notification center still shows. */
  listDelivered(): Promise<ScheduledNotification[]>;
  dismiss(id: string): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (recordId: string) => void): () => void;
}
