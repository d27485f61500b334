import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, OfflineNotice, Screen } from '@/components/common';
import type { ScreenProps } from '@/routes/navigation';
import { linkToken } from '@/routes/linkToken';
import { toApiError } from '@/services/apiError';
import { deletionUndo } from '@/store/privacy';

/** It waits for a tap, since mail scanners open links by themselves. */
export function UndoDeletion({ navigation }: ScreenProps<'UndoDeletion'>): ReactElement {
  const { t } = useTranslation(['privacy', 'common']);
  const [undo, { isLoading, isSuccess, error }] = deletionUndo.useMutation();
  const token = linkToken();

  if (isSuccess) {
    return (
      <Screen
        title={t('undo.title')}
        footer={<Button label={t('common:signIn')} onPress={() => navigation.replace('SignIn')} />}
      >
        <EmptyState drawing="success" message={t('undo.done')} detail={t('undo.doneDetail')} />
      </Screen>
    );
  }
  if (!token) {
    return (
      <Screen title={t('undo.title')}>
        <EmptyState drawing="trouble" message={t('undo.noToken')} />
      </Screen>
    );
  }
  const footer = (
    <>
      <OfflineNotice />
      {error ? <Banner tone="bad" message={toApiError(error).message} /> : null}
      <Button writes label={t('undo.submit')} busy={isLoading} onPress={() => undo({ body: { token } })} />
    </>
  );
  return (
    <Screen title={t('undo.title')} footer={footer}>
      <EmptyState drawing="town" message={t('undo.question')} detail={t('undo.detail')} />
    </Screen>
  );
}
