import type { DeletionDates } from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Drawing, QueryView, Screen, Text, useRefetchOnFocus } from '@/components/common';
import { CardsSkeleton } from '@/components/skeletons';
import { openTab, type ScreenProps } from '@/routes/navigation';
import { useAppDispatch } from '@/store/hooks';
import { deletionPreviewQuery } from '@/store/privacy';
import { forgetSession, useSignedIn } from '@/store/session';
import { DeletionReview } from './DeletionReview';
import { DeletionSchedule } from './DeletionSchedule';
import { DeletionTerms } from './DeletionTerms';

function Requested({ dates }: { dates: DeletionDates }): ReactElement {
  const { t } = useTranslation('privacy');
  return (
    <Screen title={t('title')} footer={<Button label={t('toHome')} onPress={() => openTab('Home')} />}>
      <View role="status" className="gap-1">
        <Drawing name="success" />
        <Text variant="heading" className="text-center">
          {t('requested.title')}
        </Text>
        <Text variant="small" tone="muted" className="text-center">
          {t('requested.detail')}
        </Text>
      </View>
      <DeletionSchedule locked dates={dates} />
    </Screen>
  );
}

/** In a browser this is also the public page for people without the app, so a guest can read the terms. */
export function DeleteAccount({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('privacy');
  const dispatch = useAppDispatch();
  const signedIn = useSignedIn();
  const [dates, setDates] = useState<DeletionDates>();
  const preview = deletionPreviewQuery.useQuery(undefined, {
    skip: !signedIn || dates !== undefined,
    refetchOnMountOrArgChange: true,
  });
  useRefetchOnFocus(preview);

  async function onRequested(agreed: DeletionDates): Promise<void> {
    setDates(agreed);
    await dispatch(forgetSession());
  }

  if (dates) return <Requested dates={dates} />;
  if (!signedIn) {
    return (
      <Screen
        title={t('title')}
        footer={<Button label={t('signInToGoOn')} onPress={() => navigation.navigate('SignIn')} />}
      >
        <Text>{t('guestLead')}</Text>
        <DeletionSchedule />
        <DeletionTerms />
      </Screen>
    );
  }
  if (preview.currentData)
    return (
      <DeletionReview preview={preview.currentData} onStale={preview.refetch} onRequested={onRequested} />
    );
  return (
    <Screen title={t('title')}>
      <QueryView query={preview} skeleton={<CardsSkeleton heights={[220, 140, 120]} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
