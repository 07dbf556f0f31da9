export const device = {
  notificationChannel: 'Reminders',
};
