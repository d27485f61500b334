import { deletionForm, type DeletionDates, type DeletionPreview } from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/auth/AuthFields';
import { FormScreen, Section, useConfirm, useSchemaForm } from '@/components/common';
import { toApiError } from '@/services/apiError';
import { useAppDispatch } from '@/store/hooks';
import { deletionRequest } from '@/store/privacy';
import { DeletionSchedule } from './DeletionSchedule';
import { DeletionTerms } from './DeletionTerms';
import { completeChoices, type Choices } from './giftChoices';
import { GiftsAtRisk } from './GiftsAtRisk';
import { OpenMatters } from './OpenMatters';

interface DeletionReviewProps {
  preview: DeletionPreview;
  onStale: () => unknown;
  onRequested: (dates: DeletionDates) => Promise<void>;
}

const schema = deletionForm.pick({ password: true });

export function DeletionReview({ preview, onStale, onRequested }: DeletionReviewProps): ReactElement {
  const { t } = useTranslation('privacy');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const form = useSchemaForm(schema, { password: '' });
  const [choices, setChoices] = useState<Choices>({});
  const [insist, setInsist] = useState(false);

  async function submit({ password }: { password: string }): Promise<boolean> {
    const gifts = completeChoices(preview.giftsAtRisk, choices);
    setInsist(true);
    if (!gifts) {
      form.setError('root', { message: t('gifts.chooseAll') });
      return false;
    }
    const refunds = gifts.filter(({ choice }) => choice === 'cancel').length;
    const agreed = await confirm({
      message: t('confirm.question'),
      detail: refunds > 0 ? t('confirm.refunds', { count: refunds }) : t('confirm.detail'),
      confirmLabel: t('confirm.go'),
      danger: true,
    });
    if (!agreed) return false;
    try {
      await onRequested(await dispatch(deletionRequest.send({ body: { password, gifts } })));
      return true;
    } catch (failure) {
      if (toApiError(failure).code === 'gifts_changed') onStale();
      throw failure;
    }
  }

  return (
    <FormScreen
      title={t('title')}
      form={form}
      guard={false}
      submitVariant="danger"
      submitLabel={t('submit')}
      onSubmit={submit}
    >
      <DeletionSchedule dates={preview} />
      <DeletionTerms />
      <OpenMatters preview={preview} />
      <GiftsAtRisk
        preview={preview}
        choices={choices}
        insist={insist}
        onChange={(changed) => {
          setChoices(changed);
          form.clearErrors('root');
        }}
      />
      <Section title={t('confirm.title')}>
        <PasswordField name="password" label={t('confirm.password')} />
      </Section>
    </FormScreen>
  );
}
