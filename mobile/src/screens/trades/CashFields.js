import { useFormContext } from 'react-hook-form';
import ActionButton from '../../components/ActionButton';
import AmountField from '../../components/form/AmountField';
import ChoiceField from '../../components/form/ChoiceField';
import { amount } from '../../forms/formValues';
import { useFollowedOffer } from '../../forms/useFollowedOffer';
import { useAmountFormat, useCurrency } from '../../hooks/useBooks';
import { CASH_WAYS, cashOf, cashToDraft } from './cashDraft';

// Cash paid or received, with one tap to take `offer`. With `followsOffer` the cash keeps to the
// offer by itself until she enters an amount of her own.
export default function CashFields({ draft, offer, offerName, followsOffer }) {
  const { setValue } = useFormContext();
  const currency = useCurrency();
  const format = useAmountFormat();
  const cash = cashOf(draft);
  function takeOffer() {
    const offered = cashToDraft(offer);
    setValue('cashWay', offered.cashWay, { shouldDirty: true });
    setValue('amount', amount.toText(offered.amount, currency), { shouldDirty: true });
  }
  useFollowedOffer(cash, offer, takeOffer, Boolean(followsOffer));

  return (
    <>
      <ChoiceField segmented name="cashWay" label="Cash" options={CASH_WAYS} />
      {draft.cashWay !== 'none' && <AmountField name="amount" label="Amount" />}
      {offer !== 0 && offer !== cash && (
        <ActionButton
          label={`${offer > 0 ? 'Receive' : 'Pay'} ${format(Math.abs(offer))} ${offerName}`}
          onPress={takeOffer}
        />
      )}
    </>
  );
}
