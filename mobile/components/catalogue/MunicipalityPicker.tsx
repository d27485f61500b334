import { municipalityLabel, type Municipality } from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon, Sheet, Text } from '@/components/common';
import { FieldFrame } from '@/components/common/controls/FieldFrame';
import { useLanguage } from '@/i18n';
import { MunicipalityList } from './MunicipalityList';

interface MunicipalityPickerProps {
  label: string;
  value: Pick<Municipality, 'name' | 'nameEn' | 'prefecture'> | null | undefined;
  onChange: (municipality: Municipality) => void;
  error?: string;
  /** Also offers prefectures, and municipalities that this portal does not list. */
  includeSuspended?: boolean;
}

/** A form field that opens the list of municipalities. */
export function MunicipalityPicker({
  label,
  value,
  onChange,
  error,
  includeSuspended,
}: MunicipalityPickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const shown = value ? municipalityLabel(value, language) : t('choose');

  return (
    <FieldFrame label={label} icon="location-outline" error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        className="min-h-[50px] flex-1 flex-row items-center gap-2 active:opacity-60"
      >
        <Text tone={value ? 'body' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Pressable>
      <Sheet tall scroll={false} visible={open} title={label} onClose={() => setOpen(false)}>
        <MunicipalityList
          includeSuspended={includeSuspended}
          onChoose={(chosen) => {
            onChange(chosen);
            setOpen(false);
          }}
        />
      </Sheet>
    </FieldFrame>
  );
}
