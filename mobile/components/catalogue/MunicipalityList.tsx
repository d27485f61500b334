import type { ListedMunicipality, Prefecture } from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, PagedList, Row } from '@/components/common';
import { useFormat } from '@/i18n';
import { municipalityPages } from '@/store/catalogue';
import { PrefectureSelect } from './choices';
import { KeywordInput } from './KeywordInput';

interface MunicipalityListProps {
  onChoose: (municipality: ListedMunicipality) => void;
  /** Shown at the end of each row. */
  noteOf?: (municipality: ListedMunicipality) => string;
  includeSuspended?: boolean;
}

/** Every municipality, narrowed by name and prefecture. */
export function MunicipalityList({
  onChoose,
  noteOf,
  includeSuspended,
}: MunicipalityListProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const [q, setQ] = useState('');
  const [prefecture, setPrefecture] = useState<Prefecture>();
  const pages = municipalityPages.usePages(
    { query: { q, prefecture, includeSuspended } },
    { keepPrevious: true },
  );
  const japanese = format.language === 'ja';

  return (
    <View className="flex-1">
      <View className="gap-2 px-5 pb-2">
        <KeywordInput
          label={t('municipalities.keyword')}
          placeholder={t('municipalities.placeholder')}
          maxLength={50}
          onSettled={setQ}
        />
        <PrefectureSelect hideLabel value={prefecture} onChange={setPrefecture} />
      </View>
      <PagedList
        key={`${prefecture} ${q}`}
        pages={pages}
        renderItem={(place) => (
          <Row
            title={japanese ? place.name : `${place.nameEn} (${place.name})`}
            detail={format.prefecture(place.prefecture)}
            value={noteOf?.(place)}
            onPress={() => onChoose(place)}
          />
        )}
        empty={
          <EmptyState
            drawing="town"
            message={t('municipalities.empty')}
            detail={t('municipalities.emptyHint')}
          />
        }
      />
    </View>
  );
}
