export type AlertPermission = 'granted' | 'askable' | 'denied';

export interface Reminder {
  /** One for each start time of an appointment. */
  key: string;
  /** By this device's clock. */
  atMs: number;
  title: string;
  body: string;
}

/** The device's own notifications. */
export interface Alerts {
  permission(): Promise<AlertPermission>;
  ask(): Promise<unknown>;
  /** Makes these the only reminders. One whose time has passed is given now, unless it already was. */
  keep(reminders: Reminder[]): Promise<void>;
  /** Also told of a tap from before the call, such as one that opened the app. Returns how to stop. */
  onTap(handler: () => void): () => void;
}
