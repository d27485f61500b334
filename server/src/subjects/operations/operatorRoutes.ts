import {
  addOperator,
  changeOperatorPassword,
  listAuditLog,
  listOperators,
  operatorLogIn,
  operatorLogOut,
  removeOperator,
} from '@hometown-tax/contract';
import { and, eq, ne } from 'drizzle-orm';
import { refuseCommonPassword } from '../../platform/commonPasswords';
import { handle, type Route } from '../../platform/http';
import { newestFirst, pageOf, wholeList } from '../../platform/paging';
import { hashPassword, passwordMatches, wrongCredentials, wrongPassword } from '../../platform/passwords';
import { found, problem, unauthenticated } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { createOperator, startOperatorSession } from './operators';
import { auditLog, operators, operatorSessions } from './tables';

const operatorExists = problem(409, 'email_taken', {
  ja: 'このメールアドレスの担当者はすでに登録されています。',
  en: 'An operator with this email already exists.',
});

const ownAccount = problem(409, 'own_account', {
  ja: '自分のアカウントは削除できません。',
  en: 'You cannot remove your own account.',
});

async function operatorWith(
  services: Services,
  email: string,
  password: string,
  ip: string,
): Promise<typeof operators.$inferSelect | undefined> {
  const [row] = await services.db.select().from(operators).where(eq(operators.email, email));
  const attempt = { account: `operator ${email}`, ip, password, passwordHash: row?.passwordHash };
  return (await passwordMatches(services.limiter, attempt)) ? row : undefined;
}

export const operatorRoutes: Route[] = [
  handle(operatorLogIn, async ({ services, body, request }) => {
    const operator = await operatorWith(services, body.email, body.password, request.ip);
    if (!operator) throw wrongCredentials();
    return { accessToken: await startOperatorSession(services, operator.id), operator };
  }),

  handle(operatorLogOut, async ({ services, operator }) => {
    await services.db.delete(operatorSessions).where(eq(operatorSessions.id, operator.sessionId));
    return {};
  }),

  handle(changeOperatorPassword, async ({ services, operator, body, request }) => {
    if (!(await operatorWith(services, operator.email, body.currentPassword, request.ip)))
      throw wrongPassword({ field: 'currentPassword' });
    await refuseCommonPassword(body.newPassword, 'newPassword');
    const passwordHash = await hashPassword(body.newPassword);
    await services.transaction(async (tx) => {
      await tx.update(operators).set({ passwordHash }).where(eq(operators.id, operator.id));
      await tx
        .delete(operatorSessions)
        .where(
          and(eq(operatorSessions.operatorId, operator.id), ne(operatorSessions.id, operator.sessionId)),
        );
    });
    return {};
  }),

  handle(listOperators, async ({ services }) =>
    wholeList(await services.db.select().from(operators).orderBy(operators.createdAt)),
  ),

  handle(addOperator, async ({ services, body }) => {
    await refuseCommonPassword(body.password, 'password');
    const added = await createOperator(services, body.email, body.password);
    if (!added) throw operatorExists({ field: 'email' });
    return added;
  }),

  handle(removeOperator, ({ services, operator, params }) =>
    services.transaction(async (tx) => {
      if (params.id === operator.id) throw ownAccount();
      // Two operators removing each other at once must not leave none.
      const all = await tx.select({ id: operators.id }).from(operators).orderBy(operators.id).for('update');
      if (!all.some(({ id }) => id === operator.id)) throw unauthenticated();
      found((await tx.delete(operators).where(eq(operators.id, params.id)).returning())[0]);
      return {};
    }),
  ),

  handle(listAuditLog, async ({ services, query }) => {
    const { where, orderBy, limit } = newestFirst(query.page, auditLog.at, auditLog.id);
    const rows = await services.db
      .select()
      .from(auditLog)
      .where(where)
      .orderBy(...orderBy)
      .limit(limit);
    return pageOf(rows, (row) => [row.at, row.id]);
  }),
];
