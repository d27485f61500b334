import { municipalityLabel, type GiftSummary } from '@hometown-tax/contract';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { useAppNavigation } from '@/routes/navigation';
import { GiftPicture } from './GiftPicture';
import { GiftRating } from './GiftRating';

export const CARD_PICTURE_SIZE = 104;

interface GiftCardProps {
  gift: GiftSummary;
  /** The picture above the text, for a grid. Otherwise the card is a full-width row. */
  tile?: boolean;
  /** Laid over the picture's corner, such as a rank. */
  corner?: ReactNode;
}

type Labels = Pick<GiftSummary, 'availability' | 'demo'>;

// Most gifts have the same labels, so a recycled card seldom redraws them.
const PictureLabels = memo(function PictureLabels({ availability, demo }: Labels): ReactElement {
  const { t } = useTranslation('catalogue');
  return (
    <>
      {availability !== 'available' && (
        <View className="absolute inset-0 items-center justify-center bg-page/60 p-1">
          <Text
            variant="small"
            bold
            tone="page"
            className="overflow-hidden rounded-tile bg-band px-3 py-1 text-center"
          >
            {t(`availability.${availability}`)}
          </Text>
        </View>
      )}
      {demo && (
        <Text
          variant="tab"
          tone="muted"
          className="absolute bottom-1.5 right-1.5 overflow-hidden rounded-tile bg-page px-1.5"
        >
          {t('demo')}
        </Text>
      )}
    </>
  );
});

export const GiftCard = memo(function GiftCard({ gift, tile, corner }: GiftCardProps): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const words = (
    <>
      <Text variant="caption" tone="muted" numberOfLines={tile ? 1 : 2} className={tile ? 'pt-2' : ''}>
        {municipalityLabel(gift.municipality, format.language)}
      </Text>
      {/* Room for two lines gives most tiles one height, which spares the grid a second layout. */}
      <Text variant="small" numberOfLines={3} className={tile ? 'min-h-10 grow' : 'grow'}>
        {gift.title}
      </Text>
      <Text variant="heading">{format.yen(gift.donationAmount)}</Text>
      <GiftRating gift={gift} />
    </>
  );
  // Each view is redrawn whenever the list recycles the card, so a tile has none that only groups.
  return (
    <Pressable
      role="button"
      testID="gift-card"
      onPress={() => navigation.push('GiftDetail', { giftId: gift.id })}
      className={`active:opacity-70 ${tile ? 'flex-1 px-1.5 pb-5' : 'flex-row items-start gap-3 border-b border-line py-3'}`}
    >
      <GiftPicture path={gift.images[0]} size={tile ? undefined : CARD_PICTURE_SIZE}>
        <PictureLabels availability={gift.availability} demo={gift.demo} />
        {corner}
      </GiftPicture>
      {tile ? words : <View className="flex-1 self-stretch">{words}</View>}
    </Pressable>
  );
});
