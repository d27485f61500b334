import { useAppNavigation } from '@/routes/navigation';
import { showFailure } from '@/services/toast';
import { campaignEntering } from '@/store/campaigns';
import { useSignedIn } from '@/store/session';

/** The props of an Enter button. A guest is asked to sign in first. */
export function useEntering(campaignId: string): { onPress: () => unknown; busy: boolean; writes: true } {
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();
  const [enter, { isLoading }] = campaignEntering.useMutation();
  return {
    writes: true,
    busy: isLoading,
    onPress: () =>
      signedIn
        ? enter({ params: { id: campaignId } })
            .unwrap()
            .catch(showFailure)
        : navigation.navigate('SignIn'),
  };
}
