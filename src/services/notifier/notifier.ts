export interface NotificationContent {
  title: string;
  body: string;
}

/** Local notifications for the daily weather. */
export interface Notifier {
  /** Prepares the phone and asks for permission. Resolves to whether it is granted. */
  registerDevice(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Replaces the notification that is scheduled for the same local date, if any. */
  schedule(time: Date, content: NotificationContent): Promise<void>;
  /** Cancels every scheduled notification. */
  cancel(): Promise<void>;
}
