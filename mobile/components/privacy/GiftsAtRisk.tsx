import type { DeletionPreview, GiftAtRisk, GiftChoice } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, FieldError, RadioCard, Section, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { choiceFor, choicesOpenTo, type Choices } from './giftChoices';

interface GiftProps {
  gift: GiftAtRisk;
  choice: GiftChoice | undefined;
  missing: boolean;
  onChoose: (choice: GiftChoice) => void;
}

function Gift({ gift, choice, missing, onChoose }: GiftProps): ReactElement {
  const { t } = useTranslation('privacy');
  const format = useFormat();
  const expected = gift.expectedBy
    ? t('gifts.expected', { day: format.date(gift.expectedBy) })
    : t('gifts.noDate');
  return (
    <Card className="gap-1">
      <Text bold>{gift.giftTitle}</Text>
      <Text variant="small" tone="muted">
        {`${gift.municipalityName} · ${format.yen(gift.amount)}\n${expected}`}
      </Text>
      {gift.cancel !== 'possible' && (
        <Text variant="small" tone="caution-text">
          {t(`gifts.${gift.cancel}`)}
        </Text>
      )}
      <View role="radiogroup" aria-label={gift.giftTitle} className="gap-2 pt-2">
        {choicesOpenTo(gift).map((option) => (
          <RadioCard key={option} selected={option === choice} onPress={() => onChoose(option)}>
            <Text>{t(`gifts.${option}`)}</Text>
          </RadioCard>
        ))}
      </View>
      <FieldError message={missing && !choice ? t('gifts.choose') : undefined} />
    </Card>
  );
}

interface GiftsAtRiskProps {
  preview: DeletionPreview;
  choices: Choices;
  /** Marks the gifts that have no choice yet. */
  insist: boolean;
  onChange: (choices: Choices) => void;
}

export function GiftsAtRisk({ preview, choices, insist, onChange }: GiftsAtRiskProps): ReactElement | null {
  const { t } = useTranslation('privacy');
  const format = useFormat();
  if (preview.giftsAtRisk.length === 0) return null;
  return (
    <Section title={t('gifts.title')}>
      <Text variant="small" tone="muted">
        {t('gifts.lead', { eraseBy: format.date(preview.eraseBy) })}
      </Text>
      {preview.giftsAtRisk.map((gift) => (
        <Gift
          key={gift.donationId}
          gift={gift}
          choice={choiceFor(gift, choices)}
          missing={insist}
          onChoose={(choice) => onChange({ ...choices, [gift.donationId]: choice })}
        />
      ))}
    </Section>
  );
}
