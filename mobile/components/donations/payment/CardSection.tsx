import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, CheckboxField, Chip, Section, Text, TextField } from '@/components/common';
import type { CardValues, PaymentOptions } from './cardValues';

function TestCards({ cards }: { cards: PaymentOptions['testCards'] }): ReactElement {
  const { t } = useTranslation('donations');
  const { setValue, clearErrors } = useFormContext<CardValues>();
  function fillIn(number: string): void {
    const expYear = String(new Date().getFullYear() + 3);
    const card = {
      number: number.replace(/\d{4}\B/g, '$& '),
      expMonth: '12',
      expYear,
      cvc: '123',
      name: 'TEST CARD',
    };
    setValue('card', card, { shouldDirty: true });
    clearErrors(['card', 'root']);
  }
  return (
    <View className="rounded-card border border-dashed border-muted px-3.5 pb-1.5 pt-3">
      <Text variant="small" tone="muted">
        {t('card.testCards')}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {cards.map(({ number, effect }) => (
          <Chip key={number} role="button" label={effect} onPress={() => fillIn(number)} />
        ))}
      </View>
    </View>
  );
}

function CardFields(): ReactElement {
  const { t } = useTranslation('donations');
  return (
    <View className="gap-4">
      <TextField
        name="card.number"
        label={t('card.number')}
        icon="card-outline"
        inputMode="numeric"
        autoComplete="cc-number"
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TextField
            name="card.expMonth"
            label={t('card.expMonth')}
            placeholder="MM"
            inputMode="numeric"
            autoComplete="cc-exp-month"
          />
        </View>
        <View className="flex-1">
          <TextField
            name="card.expYear"
            label={t('card.expYear')}
            placeholder="YY"
            inputMode="numeric"
            autoComplete="cc-exp-year"
          />
        </View>
      </View>
      <TextField
        name="card.cvc"
        label={t('card.cvc')}
        hint={t('card.cvcHint')}
        icon="lock-closed-outline"
        inputMode="numeric"
        autoComplete="cc-csc"
      />
      <TextField
        submits
        name="card.name"
        label={t('card.name')}
        hint={t('card.ownCard')}
        icon="person-outline"
        placeholder="TARO YAMADA"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="cc-name"
      />
    </View>
  );
}

/** Binds to the `CardValues` of the form around it. */
export function CardSection({ options }: { options: PaymentOptions }): ReactElement {
  const { t } = useTranslation('donations');
  const onProcessorPage = useWatch<CardValues, 'onProcessorPage'>({ name: 'onProcessorPage' });
  return (
    <Section title={t('card.section')}>
      {onProcessorPage ? (
        <Banner icon="lock-closed" title={t('card.onPage')} message={t('card.ownCard')} />
      ) : (
        <>
          {options.testCards.length > 0 && <TestCards cards={options.testCards} />}
          <CardFields />
        </>
      )}
      {options.acceptsCardFields && <CheckboxField name="onProcessorPage" label={t('card.usePage')} />}
    </Section>
  );
}
