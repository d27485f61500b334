import type { listSessions, ReplyOf } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Button,
  OfflineNotice,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
  useConfirm,
} from '@/components/common';
import { RowsSkeleton } from '@/components/skeletons';
import { useFormat } from '@/i18n';
import { openTab, type ScreenProps } from '@/routes/navigation';
import { showFailure, showToast } from '@/services/toast';
import { deviceSignOut, devicesQuery, signOutEverywhere } from '@/store/account';
import { useAppDispatch } from '@/store/hooks';
import { forgetSession } from '@/store/session';

function DeviceRow({ device }: { device: ReplyOf<typeof listSessions>['items'][number] }): ReactElement {
  const { t } = useTranslation('account');
  const format = useFormat();
  const [end, ending] = deviceSignOut.useMutation();
  const endIt = (): Promise<void> =>
    end({ params: { id: device.id } })
      .unwrap()
      .then(() => showToast(t('security.deviceSignedOut')), showFailure);
  return (
    <Row
      icon="phone-portrait-outline"
      title={device.deviceName ?? t('security.unnamedDevice')}
      detail={t('security.lastSeen', { time: format.dateTime(device.lastSeenAt) })}
      trailing={
        <View>
          {device.current ? (
            <Badge tone="good" label={t('security.thisDevice')} />
          ) : (
            <Button
              compact
              writes
              variant="quiet"
              label={t('signOut')}
              busy={ending.isLoading}
              onPress={endIt}
            />
          )}
        </View>
      }
    />
  );
}

export function Security({ navigation }: ScreenProps<'Security'>): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const devices = devicesQuery.useQuery(undefined, { refetchOnMountOrArgChange: true });
  const [endAll, endingAll] = signOutEverywhere.useMutation();

  async function askAndEndAll(): Promise<void> {
    if (
      !(await confirm({
        message: t('security.everywhereQuestion'),
        confirmLabel: t('signOut'),
        danger: true,
      }))
    )
      return;
    await endAll().unwrap();
    openTab('Account');
    await dispatch(forgetSession());
    showToast(t('security.everywhereDone'));
  }

  return (
    <Screen title={t('links.Security')} onRefresh={devices.refetch}>
      <Row
        icon="key-outline"
        title={t('password.title')}
        onPress={() => navigation.navigate('PasswordChange')}
      />
      <Section title={t('security.devices')}>
        <Text variant="small" tone="muted">
          {t('security.devicesLead')}
        </Text>
        <QueryView query={devices} skeleton={<RowsSkeleton count={2} />}>
          {({ items }) => (
            <View>
              {[...items]
                .sort((a, b) => Number(b.current) - Number(a.current))
                .map((device) => (
                  <DeviceRow key={device.id} device={device} />
                ))}
            </View>
          )}
        </QueryView>
      </Section>
      <OfflineNotice />
      <Button
        writes
        variant="outline"
        label={t('security.everywhere')}
        busy={endingAll.isLoading}
        onPress={() => askAndEndAll().catch(showFailure)}
      />
    </Screen>
  );
}
