import { z } from 'zod';
import { emptyReply, endpoint, id, idParams, instant, listOf, pageQuery, timestamp } from '../core';

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  access: 'anyone',
  summary: '200 while the server can reach its database, otherwise 503',
  reply: z.object({ status: z.literal('ok') }),
});

export const getService = endpoint({
  method: 'GET',
  path: '/service',
  access: 'anyone',
  summary: "The server's mode and time; clients take the time from here, not from the device",
  reply: z.object({ mode: z.enum(['demo', 'production']), now: timestamp }),
});

export const setDemoClock = endpoint({
  method: 'PUT',
  path: '/operator/demo/clock',
  access: 'operator',
  summary: 'Move the demo clock forward, and run every job that is then due',
  body: z.object({ now: instant }),
  reply: z.object({ now: timestamp }),
});

export const listFailingJobs = endpoint({
  method: 'GET',
  path: '/operator/jobs',
  access: 'operator',
  summary: 'List background jobs that keep failing',
  query: pageQuery,
  reply: listOf(
    z.object({
      id,
      kind: z.string(),
      attempts: z.int(),
      errorCode: z.string().nullable(),
      createdAt: timestamp,
      runAt: timestamp,
    }),
  ),
});

export const retryJob = endpoint({
  method: 'POST',
  path: '/operator/jobs/:id/retry',
  access: 'operator',
  summary: 'Try a failing job again now',
  params: idParams,
  reply: emptyReply,
});
