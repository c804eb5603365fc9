import { productName } from '@mlm/books/records/names';
import { formatDay } from '@mlm/books/text/days';
import { joinParts } from '@mlm/books/text/format';
import { loanOf } from '@mlm/books/trades/loans';
import { balanceWithout, cashAtCost } from '@mlm/books/trades/settlements';
import { tradeTitle } from '@mlm/books/trades/wording';
import { useState } from 'react';
import DateField from '../../components/form/DateField';
import FieldError from '../../components/form/FieldError';
import FormScreen from '../../components/form/FormScreen';
import NoteField from '../../components/form/NoteField';
import LineEditor from '../../components/lines/LineEditor';
import RemovedProducts from '../../components/lines/RemovedProducts';
import Panel from '../../components/Panel';
import { useFormScreen } from '../../forms/useFormScreen';
import { usePreview } from '../../forms/useTypedForm';
import { useBooks, useRecord } from '../../hooks/useBooks';
import CashFields from './CashFields';
import OwedItemFields from './OwedItemFields';
import { settlementForm } from './settlementDraft';
import { TRADE_PRICES } from './tradeDraft';

const MOST_UNFOLDED = 2;

function Ways({ editor, balance, takesLines }) {
  const books = useBooks();
  const draft = usePreview(editor);
  return (
    <>
      <FieldError name="clears" />
      {balance.owing.map(({ productId, owed }, index) => (
        <OwedItemFields
          key={productId}
          index={index}
          productId={productId}
          name={productName(books, productId)}
          owed={owed}
          ways={draft.ways[index]}

          folded={balance.owing.length > MOST_UNFOLDED}
        />
      ))}
      {takesLines(draft) && (
        <LineEditor
          title={balance.trade.kind === 'lend' ? 'You get instead' : 'You give instead'}
          prices={TRADE_PRICES}
          pricesFolded
        />
      )}
      <RemovedProducts shown={balance.owing} />
      <Panel tinted>
        <CashFields
          draft={draft}
          offer={cashAtCost(balance, draft.ways)}
          offerName="at cost"
          followsOffer={!editor.saved}
        />
      </Panel>
    </>
  );
}

// The route names a saved settlement (`id`), or the loan to settle (`loanId`).
export default function SettlementFormScreen({ route }) {
  const books = useBooks();
  const saved = useRecord('trades', route.params.id);
  const [
    {
      balance,
      form: { takesLines, ...form },
      subtitle,
    },
  ] = useState(() => {
    const rest = balanceWithout(loanOf(books, saved?.loanId ?? route.params.loanId), saved?.id);
    return {
      balance: rest,
      form: settlementForm(rest, saved),
      subtitle: joinParts(tradeTitle(books, rest.trade), formatDay(rest.trade.date)),
    };
  });
  const editor = useFormScreen('trades', form);

  return (
    <FormScreen editor={editor}>
      <Panel title="Loan" subtitle={subtitle}>
        <DateField />
      </Panel>
      <Ways editor={editor} balance={balance} takesLines={takesLines} />
      <Panel>
        <NoteField />
      </Panel>
    </FormScreen>
  );
}
