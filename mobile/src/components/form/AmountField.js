import { decimalsOf } from '@mlm/books/text/currency';
import { memo } from 'react';
import { amount } from '../../forms/formValues';
import { useCurrency } from '../../hooks/useBooks';
import { SELECT_ON_FOCUS } from '../../services/keyboard';
import TextField from './TextField';

function AmountField(props) {
  const currency = useCurrency();
  return (
    <TextField
      inputMode={decimalsOf(currency) > 0 ? 'decimal' : 'numeric'}
      placeholder={amount.toText(0, currency)}
      {...SELECT_ON_FOCUS}
      {...props}
    />
  );
}

export default memo(AmountField);
