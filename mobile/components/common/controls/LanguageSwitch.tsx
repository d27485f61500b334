import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { chooseLanguage } from '@/store/session';
import { Chips } from './Chips';

const options = [
  { value: 'ja', label: '日本語' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Chips
      label={t('language')}
      options={options}
      value={useLanguage()}
      onChange={(language) => void dispatch(chooseLanguage(language))}
    />
  );
}
