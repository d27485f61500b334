import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common';
import { useAppNavigation } from '@/routes/navigation';
import { showFailure } from '@/services/toast';
import { useAppDispatch } from '@/store/hooks';
import { useOffline } from '@/store/offline';
import { changeFavourite, favouriteQuery } from '@/store/reviews';
import { useSignedIn } from '@/store/session';

export function FavouriteButton({ giftId }: { giftId: string }): ReactElement {
  const { t } = useTranslation('reviews');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();
  const offline = useOffline();
  const { currentData } = favouriteQuery.useQuery({ params: { id: giftId } }, { skip: !signedIn });
  const favourite = signedIn && currentData?.favourite === true;
  return (
    <IconButton
      icon={favourite ? 'heart' : 'heart-outline'}
      tone={favourite ? 'accent' : 'body'}
      label={t(favourite ? 'favourites.remove' : 'favourites.add')}
      disabled={offline}
      onPress={() =>
        signedIn
          ? dispatch(changeFavourite(giftId, !favourite)).catch(showFailure)
          : navigation.navigate('SignIn')
      }
    />
  );
}
