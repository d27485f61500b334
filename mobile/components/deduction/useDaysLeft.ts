import { useTranslation } from 'react-i18next';

/** "3 days left", "Due today" or "Past the deadline". */
export function useDaysLeft(): (days: number) => string {
  const { t } = useTranslation('deduction');
  return (days) =>
    days > 0 ? t('deadline.daysLeft', { count: days }) : t(days === 0 ? 'deadline.today' : 'deadline.passed');
}
