import { Languages } from 'lucide-react';
import type { ReactElement } from 'react';
import { switchLanguage, useLanguage } from '@/i18n';
import { useCommonTexts } from '@/parts';

export function Brand(): ReactElement {
  const t = useCommonTexts();
  return (
    <div className="flex items-center gap-2 whitespace-nowrap">
      <img src={`${import.meta.env.BASE_URL}icon.png`} alt="" className="size-9 rounded-tile" />
      <p className="text-xs leading-snug">
        <span className="block text-base font-bold leading-snug">{t('product')}</span>
        {t('console')}
      </p>
    </div>
  );
}

export const bandButton = 'flex min-h-9 items-center gap-2 rounded-pill px-2.5 text-xs hover:bg-ink';

export function LanguageSwitch(): ReactElement {
  const other = useLanguage() === 'ja' ? 'en' : 'ja';
  return (
    <button lang={other} className={bandButton} onClick={() => switchLanguage(other)}>
      <Languages size={14} />
      {other === 'ja' ? '日本語' : 'English'}
    </button>
  );
}
