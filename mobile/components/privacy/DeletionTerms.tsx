import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/common';
import { Statement } from './Statement';

export function DeletionTerms(): ReactElement {
  const { t } = useTranslation('privacy');
  return (
    <Section title={t('terms.title')}>
      <Statement
        icon="trash-outline"
        tone="bad-text"
        title={t('terms.erased')}
        detail={t('terms.erasedDetail')}
      />
      <Statement icon="archive-outline" title={t('terms.kept')} detail={t('terms.keptDetail')} />
    </Section>
  );
}
