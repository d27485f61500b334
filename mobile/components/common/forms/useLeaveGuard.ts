import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../dialogs/ConfirmProvider';

/** Asks before the screen is left while it holds something unsaved. */
export function useLeaveGuard(unsaved: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(unsaved, ({ data }) => {
    void confirm({
      message: t('leave.question'),
      cancelLabel: t('leave.stay'),
      confirmLabel: t('leave.discard'),
      danger: true,
    }).then((leave) => leave && navigation.dispatch(data.action));
  });
}
