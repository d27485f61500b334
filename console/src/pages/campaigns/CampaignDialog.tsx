import {
  campaignFields,
  endsAfterStart,
  MAX_RATE_BP,
  MINUTE_MS,
  publishCampaign,
  rule,
} from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useAction } from '@/api';
import { CheckboxField, DateTimeField, FormDialog, Notice, TextField, toast, useSchemaForm } from '@/parts';
import { useTexts } from './texts';

const basisPointsOf = (percent: string): number => Math.round(Number(percent) * 100);

const percent = z
  .string()
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s%]/g, ''))
  .check(
    rule(
      (typed) => /^\d+(\.\d\d?)?$/.test(typed) && Number(typed) > 0 && basisPointsOf(typed) <= MAX_RATE_BP,
      {
        ja: '0.01〜14の範囲で、小数第2位まで入力してください。',
        en: 'Enter 0.01 to 14, with at most two decimals.',
      },
    ),
  );

const typedCampaign = campaignFields
  .extend({ rateBp: percent.transform(basisPointsOf) })
  .check(endsAfterStart);

export function CampaignDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTexts();
  const publish = useAction(publishCampaign);
  const form = useSchemaForm(typedCampaign, {
    title: '',
    startAt: '',
    endAt: '',
    rateBp: '',
    capPoints: '',
    pointsRuleAcknowledged: false,
  });
  return (
    <FormDialog
      wide
      title={t('newCampaign')}
      submitLabel={t('publish')}
      form={form}
      onClose={onClose}
      onSubmit={async ({ startAt, endAt, ...fields }) => {
        // Donors read "until 23:59" as including that whole minute.
        const lastMoment = new Date(endAt.getTime() + MINUTE_MS - 1);
        await publish({
          body: { ...fields, startAt: startAt.toISOString(), endAt: lastMoment.toISOString() },
        });
        toast(t('published'));
      }}
    >
      <TextField name="title" label={t('title')} />
      <div className="grid gap-4 sm:grid-cols-2">
        <DateTimeField name="startAt" label={t('startAt')} />
        <DateTimeField name="endAt" label={t('endAt')} />
        <TextField name="rateBp" label={t('rateField')} hint={t('rateHint')} inputMode="decimal" />
        <TextField name="capPoints" label={t('cap')} inputMode="numeric" />
      </div>
      <Notice tone="caution">{t('pointsRule')}</Notice>
      <CheckboxField name="pointsRuleAcknowledged" label={t('acknowledge')} />
    </FormDialog>
  );
}
