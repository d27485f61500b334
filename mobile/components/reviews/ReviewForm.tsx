import {
  MAX_REVIEW_LENGTH,
  MIN_REVIEW_LENGTH,
  reviewFields,
  reviewLength,
  type OwnReview,
  type ReviewFields,
} from '@hometown-tax/contract';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, FormScreen, Text, TextField, useConfirm, useSchemaForm } from '@/components/common';
import { useFormat } from '@/i18n';
import { useAppNavigation } from '@/routes/navigation';
import { showFailure, showToast } from '@/services/toast';
import { reviewCreation, reviewDeletion, reviewUpdate } from '@/store/reviews';
import { useDonor } from '@/store/session';
import { StarsField } from './StarsField';

interface ReviewFormProps {
  donationId: string;
  giftTitle: string;
  review: OwnReview | null;
}

export function ReviewForm({ donationId, giftTitle, review }: ReviewFormProps): ReactElement {
  const { t } = useTranslation(['reviews', 'common']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const donor = useDonor();
  const form = useSchemaForm(reviewFields, { stars: review?.stars, text: review?.text ?? '' });
  const length = reviewLength(useWatch({ control: form.control, name: 'text' }));
  const [create] = reviewCreation.useMutation();
  const [update] = reviewUpdate.useMutation();
  const [remove, removal] = reviewDeletion.useMutation();

  // After the render that lifts the leave guard, which would otherwise ask about the deleted text.
  useEffect(() => {
    if (removal.isSuccess) navigation.goBack();
  }, [removal.isSuccess, navigation]);

  const save = async (body: ReviewFields): Promise<void> => {
    await (
      review ? update({ params: { id: review.id }, body }) : create({ body: { ...body, donationId } })
    ).unwrap();
    showToast(t(review ? 'updated' : 'posted'));
    navigation.goBack();
  };

  const askToDelete = async (id: string): Promise<void> => {
    if (!(await confirm({ message: t('deleteQuestion'), confirmLabel: t('common:delete'), danger: true })))
      return;
    await remove({ params: { id } })
      .unwrap()
      .then(() => showToast(t('deleted')), showFailure);
  };

  return (
    <FormScreen
      title={t(review ? 'edit' : 'write')}
      form={form}
      guard={!removal.isSuccess}
      onSubmit={save}
      submitLabel={review ? t('common:save') : t('post')}
      below={
        review && (
          <Button
            writes
            variant="dangerLink"
            label={t('delete')}
            busy={removal.isLoading}
            onPress={() => askToDelete(review.id)}
          />
        )
      }
    >
      <Text bold className="border-b border-line pb-4">
        {giftTitle}
      </Text>
      {review?.hidden && <Banner tone="caution" message={t('hidden')} />}
      <StarsField />
      <TextField
        multiline
        name="text"
        label={t('text')}
        placeholder={t('textPlaceholder')}
        hint={t('length', {
          length: format.number(length),
          min: MIN_REVIEW_LENGTH,
          max: format.number(MAX_REVIEW_LENGTH),
        })}
      />
      {donor && (
        <Text variant="small" tone="muted">
          {t('publishedAs', { name: donor.displayName })}
        </Text>
      )}
    </FormScreen>
  );
}
