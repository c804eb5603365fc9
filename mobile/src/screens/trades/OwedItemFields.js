import { formatNumber } from '@mlm/books/text/format';
import { settledQuantity } from '@mlm/books/trades/loans';
import { useState } from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import FieldError from '../../components/form/FieldError';
import StepperRow from '../../components/form/StepperRow';
import StockChange from '../../components/lines/StockChange';
import { memoByValue } from '../../components/memoByValue';
import Panel from '../../components/Panel';

// Units are set off only by settling up.
const LABELS = {
  returned: 'Returned',
  replaced: 'Another product instead',
  paid: 'Paid for',
  writtenOff: 'Written off',
};

// How many of one owed product are settled in each way. On a long loan, the ways other than
// returning it wait behind a button.
function OwedItemFields({ index, productId, name, owed, ways, folded }) {
  const [unfolded, setUnfolded] = useState(!folded || settledQuantity(ways) > ways.returned);
  const settled = settledQuantity(ways);
  const left = Math.max(owed - settled, 0);
  return (
    <Panel title={name} subtitle={`Owed ${formatNumber(owed)} → ${formatNumber(left)}`}>
      {(unfolded ? Object.keys(LABELS) : ['returned']).map((way) => (
        <StepperRow
          key={way}
          name={`ways.${index}.${way}`}
          label={`${LABELS[way].toLowerCase()}: ${name}`}
          least={0}
          most={ways[way] + left}
        >
          <AppText>{LABELS[way]}</AppText>
          {way === 'returned' && <StockChange always productId={productId} />}
        </StepperRow>
      ))}
      <FieldError name={`owed.${productId}`} />
      {!unfolded && (
        <ActionButton
          kind="text"
          label="Settle another way"
          spoken={`Settle another way: ${name}`}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Panel>
  );
}

export default memoByValue(OwedItemFields, 'ways');
