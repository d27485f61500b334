import type { NotificationTarget } from '@hometown-tax/contract';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

/** A push that `arrived` while the app was open, or one that the donor `opened` from outside it. */
export type PushEvent =
  | { kind: 'arrived'; title: string; body: string; target: NotificationTarget }
  | { kind: 'opened'; target: NotificationTarget };

export type PushHandler = (event: PushEvent) => void;

export interface PushService {
  /** Has the server send the signed-in donor's pushes to this token. */
  register(token: string): Promise<void>;
  /** Returns the function that stops listening. */
  onReceive(handler: PushHandler): () => void;
  permissionState(): Promise<PermissionState>;
}
