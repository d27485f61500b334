import { z } from 'zod';
import { emptyReply, endpoint, id } from '../core';
import { notificationTarget } from './inbox';

/** `local` is an app that takes its pushes from the server's own queue while it is open. */
export const devicePlatforms = ['ios', 'android', 'local'] as const;
export type DevicePlatform = (typeof devicePlatforms)[number];

export const push = z.object({ id, title: z.string(), body: z.string(), target: notificationTarget });
export type Push = z.output<typeof push>;

export const MAX_QUEUED_PUSHES_PER_REPLY = 50;

export const getPushDelivery = endpoint({
  method: 'GET',
  path: '/push',
  access: 'donor',
  summary: "Whether this server has a gateway to the phones' push networks",
  reply: z.object({ gateway: z.boolean() }),
});

export const registerDevice = endpoint({
  method: 'PUT',
  path: '/push/device',
  access: 'donor',
  summary: "Send this session's pushes to a device token, which any other session then loses",
  body: z.object({ token: z.string().regex(/^[!-~]{8,4096}$/), platform: z.enum(devicePlatforms) }),
  reply: emptyReply,
});

export const takeQueuedPushes = endpoint({
  method: 'POST',
  path: '/push/queue',
  access: 'donor',
  summary: "Read the queue of this session's local device, oldest first; a push stays until it is `received`",
  body: z.object({
    received: z.array(id).max(MAX_QUEUED_PUSHES_PER_REPLY).default([]),
    /** Hold the reply for up to ten seconds while the queue is empty. */
    wait: z.boolean().default(false),
  }),
  reply: z.object({ items: z.array(push) }),
});

/** The Android channel that the app creates and the server addresses. */
export const ANDROID_PUSH_CHANNEL = 'news';
