import { listAuditLog } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { usePages } from '@/api';
import { useFormats, useLanguage } from '@/i18n';
import { Page, PagedTable } from '@/parts';
import { nameOfCode } from './codeNames';
import { useTexts } from './texts';

export function AuditLogPage(): ReactElement {
  const t = useTexts();
  const format = useFormats();
  const language = useLanguage();
  return (
    <Page title={t('auditLog')} lead={t('auditLead')}>
      <PagedTable
        label={t('auditLog')}
        pages={usePages(listAuditLog, { query: {} })}
        rowKey={({ id }) => id}
        empty={t('noAudit')}
        columns={[
          { head: t('when'), cell: ({ at }) => format.dateTime(at), nowrap: true },
          { head: t('who'), cell: ({ operatorEmail }) => operatorEmail },
          { head: t('action'), cell: ({ action }) => nameOfCode(action, language) },
          { head: t('subject'), prose: true, cell: ({ subject }) => subject },
          { head: t('rowCount'), cell: ({ rowCount }) => format.number(rowCount), end: true },
        ]}
      />
    </Page>
  );
}
