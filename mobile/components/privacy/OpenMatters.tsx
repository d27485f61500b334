import type { DeletionPreview } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Section, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { useAppNavigation } from '@/routes/navigation';
import { DownloadButton } from './DownloadButton';

/** What this donor would lose or leave unfinished. */
export function OpenMatters({ preview }: { preview: DeletionPreview }): ReactElement {
  const { t } = useTranslation('privacy');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { points, openTaxSteps, unpaidDonations } = preview;
  return (
    <Section title={t('before.title')}>
      {openTaxSteps > 0 && (
        <Banner
          tone="caution"
          title={t('before.taxSteps', { count: openTaxSteps })}
          message={t('before.taxStepsDetail')}
          action={{ label: t('before.seeTaxSteps'), onPress: () => navigation.navigate('Deduction', {}) }}
        />
      )}
      {points > 0 && (
        <Banner tone="caution" message={t('before.points', { points: format.number(points) })} />
      )}
      {unpaidDonations > 0 && (
        <Banner tone="caution" message={t('before.unpaid', { count: unpaidDonations })} />
      )}
      <Text variant="small" tone="muted">
        {t('before.download')}
      </Text>
      <DownloadButton />
    </Section>
  );
}
