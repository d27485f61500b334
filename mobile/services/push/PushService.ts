import type { NotificationTarget } from '@hometown-tax/contract';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

/** A push that came while the app was open. */
export interface ArrivedPush {
  kind: 'arrived';
  title: string;
  body: string;
  target: NotificationTarget;
}

/** `opened` is a tap on a push outside the app. */
export type PushEvent = ArrivedPush | { kind: 'opened'; target: NotificationTarget };

export type PushHandler = (event: PushEvent) => void;

export interface PushService {
  /** Has the server send the signed-in donor's pushes to this token. */
  register(token: string): Promise<void>;
  /** Returns the function that stops listening. */
  onReceive(handler: PushHandler): () => void;
  permissionState(): Promise<PermissionState>;
}
