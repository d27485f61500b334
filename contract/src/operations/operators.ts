import { z } from 'zod';
import { currentPassword, email } from '../accounts';
import { emptyReply, endpoint, id, idParams, listOf, pageQuery, timestamp } from '../core';

export const operatorPassword = z.string().min(12).max(128);
const operator = z.object({ id, email: z.string(), createdAt: timestamp });

export const operatorLogIn = endpoint({
  method: 'POST',
  path: '/operator/auth/login',
  access: 'anyone',
  summary: 'Sign in as an operator',
  body: z.object({ email, password: currentPassword }),
  reply: z.object({ accessToken: z.string(), operator }),
});

export const operatorLogOut = endpoint({
  method: 'POST',
  path: '/operator/auth/logout',
  access: 'operator',
  summary: "End this operator's session",
  reply: emptyReply,
});

export const changeOperatorPassword = endpoint({
  method: 'POST',
  path: '/operator/auth/password',
  access: 'operator',
  summary: "Change this operator's password and end their other sessions",
  body: z.object({ currentPassword, newPassword: operatorPassword }),
  reply: emptyReply,
});

export const listOperators = endpoint({
  method: 'GET',
  path: '/operator/operators',
  access: 'operator',
  summary: 'List operators',
  reply: listOf(operator),
});

export const addOperator = endpoint({
  method: 'POST',
  path: '/operator/operators',
  access: 'operator',
  summary: 'Add an operator',
  body: z.object({ email, password: operatorPassword }),
  reply: operator,
});

export const removeOperator = endpoint({
  method: 'DELETE',
  path: '/operator/operators/:id',
  access: 'operator',
  summary: 'Remove another operator and end their sessions',
  params: idParams,
  reply: emptyReply,
});

export const listAuditLog = endpoint({
  method: 'GET',
  path: '/operator/audit-log',
  access: 'operator',
  summary: "List operators' reads and exports of personal data, newest first",
  query: pageQuery,
  reply: listOf(
    z.object({
      id,
      operatorEmail: z.string(),
      action: z.string(),
      subject: z.string(),
      rowCount: z.int(),
      at: timestamp,
    }),
  ),
});
