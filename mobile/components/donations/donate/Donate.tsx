import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStreetNumberCheck } from '@/components/account/useStreetNumberCheck';
import { showFormError, useSchemaForm } from '@/components/common';
import { useAppNavigation, type ScreenProps } from '@/routes/navigation';
import { addressesQuery } from '@/store/account';
import { invalidateTags, isTransient, toApiError } from '@/store/api';
import { giftQuery } from '@/store/catalogue';
import { paymentOptionsQuery } from '@/store/donations';
import { useAppDispatch } from '@/store/hooks';
import { accountQuery } from '@/store/session';
import { NOT_CHARGED, usePayment } from '../payment/usePayment';
import { WaitingScreen } from '../WaitingScreen';
import { DonateForm } from './DonateForm';
import { DonateReview } from './DonateReview';
import { donateForm, initialValues, type Order, type Setting, type ValidValues } from './donateValues';
import { useHeldDonation } from './useHeldDonation';
import { useSavedParties } from './useSavedParties';

/** The form lives here, above both steps, so that nothing typed is lost between them. */
function DonateSteps(setting: Setting): ReactElement {
  const { gift, identity, options } = setting;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const form = useSchemaForm(donateForm(identity), initialValues(setting));
  const saveParties = useSavedParties(form, setting);
  const checkStreetNumber = useStreetNumberCheck();
  const { held, hold } = useHeldDonation(gift);
  const { pay, cardSheet } = usePayment(options);
  const [order, setOrder] = useState<Order>();
  const [cardRefused, setCardRefused] = useState(false);
  const [donationId, setDonationId] = useState<string>();

  useEffect(() => {
    if (donationId) navigation.replace('DonationDetail', { donationId, thanks: true });
  }, [navigation, donationId]);

  async function review(values: ValidValues): Promise<false> {
    if (!(await checkStreetNumber(values.address, values.identity?.address))) return false;
    const parties = await saveParties(values);
    if (parties) setOrder({ ...values, ...parties, amount: gift.donationAmount * values.quantity });
    else form.setValue('addressId', null);
    return false;
  }

  /** It rejects with what the review step should show. A refusal that needs an edit goes back to the form. */
  async function confirm(confirmed: Order): Promise<void> {
    const { amount, card } = confirmed;
    try {
      const intent = { municipalityCode: gift.municipality.code, amount, card, donationId: held?.id };
      setDonationId((await pay({ ...intent, prepare: () => hold(confirmed) }))?.id);
    } catch (failure) {
      const error = toApiError(failure);
      dispatch(invalidateTags(['Gift']));
      if (error.code === 'amount_changed') setOrder({ ...confirmed, amount: Number(error.details?.amount) });
      if (error.code === 'amount_changed' || isTransient(error)) throw error;
      setCardRefused(error.code === NOT_CHARGED);
      setOrder(undefined);
      showFormError(form, { ...error, field: undefined });
    }
  }

  return (
    <>
      {order ? (
        <DonateReview
          gift={gift}
          order={order}
          done={Boolean(donationId)}
          onConfirm={confirm}
          onEdit={() => setOrder(undefined)}
        />
      ) : (
        <DonateForm
          form={form}
          setting={setting}
          heldQuantity={held?.quantity ?? 0}
          startAtCard={cardRefused}
          onSubmit={review}
        />
      )}
      {cardSheet}
    </>
  );
}

const fresh = { refetchOnMountOrArgChange: true };

export function Donate({ route }: ScreenProps<'Donate'>): ReactElement {
  const { t } = useTranslation('donations');
  const gift = giftQuery.useQuery({ params: { id: route.params.giftId } }, fresh);
  const addresses = addressesQuery.useQuery(undefined, fresh);
  const account = accountQuery.useQuery(undefined, fresh);
  const options = paymentOptionsQuery.useQuery(undefined, fresh);

  if (!gift.currentData || !addresses.currentData || !account.currentData || !options.currentData) {
    return <WaitingScreen title={t('form.title')} queries={[gift, addresses, account, options]} />;
  }
  return (
    <DonateSteps
      gift={gift.currentData}
      addresses={addresses.currentData.items}
      identity={account.currentData.donor}
      options={options.currentData}
    />
  );
}
