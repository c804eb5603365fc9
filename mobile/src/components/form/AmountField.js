import { decimalsOf } from '@mlm/books/currency';
import { decimalText } from '@mlm/books/numbers';
import { useCurrency } from '../../hooks/useBooks';
import { CAN_SELECT_ON_FOCUS } from '../../services/keyboard';
import TextField from './TextField';

export default function AmountField(props) {
  const decimals = decimalsOf(useCurrency());
  return (
    <TextField
      inputMode={decimals > 0 ? 'decimal' : 'numeric'}
      placeholder={decimalText(0, decimals)}
      selectTextOnFocus={CAN_SELECT_ON_FOCUS}
      {...props}
    />
  );
}
