import {
  formatNumber,
  savedLimit as savedLimitSchema,
  wordedIn,
  type Simulation,
  type SimulationInputs,
} from '@hometown-tax/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Chips, OfflineNotice, Sheet, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { useAppNavigation } from '@/routes/navigation';
import { showToast } from '@/services/toast';
import { toApiError } from '@/store/api';
import { drafts } from '@/store/deduction/drafts';
import { planUpdate } from '@/store/deduction/plans';
import { AmountInput } from '../AmountInput';
import { ChoiceCard } from '../ChoiceCard';

interface SaveLimitSheetProps {
  figures: Simulation;
  inputs: SimulationInputs;
  savedLimit: number | null;
  onClose: () => void;
}

export function SaveLimitSheet({ figures, inputs, savedLimit, onClose }: SaveLimitSheetProps): ReactElement {
  const { t } = useTranslation(['deduction', 'common']);
  const { yen, language } = useFormat();
  const navigation = useAppNavigation();
  const [updatePlan, update] = planUpdate.useMutation();
  const year = figures.fiscalYear;
  const estimates = [
    { label: t('simulation.byLaw', { year: figures.lawYear }), limit: figures.statutoryLimit },
    { label: t('simulation.standard'), limit: figures.limit },
  ]
    .sort((a, b) => a.limit - b.limit)
    .slice(0, figures.limit === figures.statutoryLimit ? 1 : 2);

  const [choice, setChoice] = useState<number | 'own'>(0);
  const [own, setOwn] = useState(savedLimit === null ? '' : formatNumber(savedLimit));
  const [ownError, setOwnError] = useState<string>();
  const [gaveElsewhere, setGaveElsewhere] = useState(false);

  async function save(): Promise<void> {
    const limit = savedLimitSchema.safeParse(
      choice === 'own' ? own : estimates[choice]?.limit,
      wordedIn[language],
    );
    setOwnError(limit.error?.issues[0]?.message);
    if (!limit.success) return;
    const { error } = await updatePlan({ params: { year }, body: { simulatedLimit: limit.data, inputs } });
    if (error) return;
    drafts.delete(year);
    showToast(t('save.saved', { amount: yen(limit.data) }));
    onClose();
    if (gaveElsewhere) navigation.replace('OutsideDonations', { year });
    else if (navigation.canGoBack()) navigation.goBack();
  }

  const footer = (
    <>
      <OfflineNotice />
      {update.error && <Banner tone="bad" message={toApiError(update.error).message} />}
      <Button
        writes
        label={t(gaveElsewhere ? 'save.andEnter' : 'common:save')}
        busy={update.isLoading}
        onPress={save}
      />
    </>
  );

  return (
    <Sheet visible title={t('save.title', { year })} onClose={onClose} footer={footer}>
      <View role="radiogroup" aria-label={t('save.title', { year })} className="gap-2">
        {estimates.map(({ label, limit }, index) => (
          <ChoiceCard
            key={label}
            title={yen(limit)}
            detail={label}
            badge={index === 0 ? t('save.recommended') : undefined}
            chosen={choice === index}
            onChoose={() => setChoice(index)}
          />
        ))}
        <ChoiceCard title={t('save.own')} chosen={choice === 'own'} onChoose={() => setChoice('own')} />
      </View>
      {choice === 'own' && (
        <AmountInput
          autoFocus
          label={t('save.ownLabel')}
          value={own}
          error={ownError}
          onChangeText={setOwn}
        />
      )}
      <View>
        <Text bold>{t('save.elsewhere', { year })}</Text>
        <Text variant="small" tone="muted">
          {t('outside.why')}
        </Text>
        <Chips
          label={t('save.elsewhere', { year })}
          options={[
            { value: false, label: t('save.no') },
            { value: true, label: t('save.yes') },
          ]}
          value={gaveElsewhere}
          onChange={setGaveElsewhere}
        />
      </View>
    </Sheet>
  );
}
