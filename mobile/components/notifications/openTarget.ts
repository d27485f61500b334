import type { NotificationTarget } from '@hometown-tax/contract';
import { StackActions } from '@react-navigation/native';
import { appNavigator, openTab } from '@/routes/navigation';
import type { RouteParams } from '@/routes/params';

/** Opens on top of whatever is showing, so that a half-filled form beneath is kept. */
function open<Name extends keyof RouteParams>(name: Name, params: RouteParams[Name]): void {
  const current = appNavigator.getCurrentRoute();
  const isShowing = current?.name === name && JSON.stringify(current.params) === JSON.stringify(params);
  if (!isShowing) appNavigator.dispatch(StackActions.push(name, params));
}

export function openTarget({ type, refId }: NotificationTarget): void {
  if (type === 'shipment') open('DonationDetail', { donationId: refId });
  else if (type === 'announcement') open('Announcement', { announcementId: refId });
  else if (type === 'deadline') open('Deduction', { year: Number(refId) });
  else openTab('Home');
}
