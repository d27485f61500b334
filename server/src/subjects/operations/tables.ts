import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instantColumn, primaryId } from '../../platform/database/columns';

export const operators = pgTable('operators', {
  id: primaryId(),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  createdAt: instantColumn('created_at').notNull(),
});

export const operatorSessions = pgTable('operator_sessions', {
  id: primaryId(),
  operatorId: uuid('operator_id')
    .notNull()
    .references(() => operators.id, { onDelete: 'cascade' }),
  tokenHash: bytes('token_hash').notNull().unique(),
  expiresAt: instantColumn('expires_at').notNull(),
});

export const auditLog = pgTable(
  'audit_log',
  {
    id: primaryId(),
    /** A copy, so that the entry outlives the operator's account. */
    operatorEmail: text('operator_email').notNull(),
    action: text('action').notNull(),
    subject: text('subject').notNull(),
    rowCount: integer('row_count').notNull(),
    at: instantColumn('at').notNull(),
  },
  (entry) => [index('audit_log_newest').on(entry.at, entry.id)],
);
