import { cached } from '@mlm/books/cache/cached';
import { byId } from '@mlm/books/cache/indexes';
import { describeLines } from '@mlm/books/records/names';
import { formatDay } from '@mlm/books/text/days';
import { joinParts } from '@mlm/books/text/format';
import { cashOfAll } from '@mlm/books/trades/cash';
import { distributorByKey, distributorOf } from '@mlm/books/trades/distributors';
import { settlingDay } from '@mlm/books/trades/settlements';
import {
  evenSettleUpCash,
  settleUpChoices,
  settleUpDoubt,
  settleUpProblems,
  settlingUp,
  tradeGroupOf,
} from '@mlm/books/trades/settleUp';
import { useState } from 'react';
import DateField from '../../components/form/DateField';
import FieldError from '../../components/form/FieldError';
import FoldedRows from '../../components/form/FoldedRows';
import FormScreen from '../../components/form/FormScreen';
import NoteField from '../../components/form/NoteField';
import ToggleField from '../../components/form/ToggleField';
import Panel from '../../components/Panel';
import { useLeaving } from '../../forms/DiscardGuard';
import { amount, day, text } from '../../forms/formValues';
import { useActionForm } from '../../forms/useActionForm';
import { usePreview } from '../../forms/useTypedForm';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import { useToday } from '../../hooks/useToday';
import { newId, newRecordStamp } from '../../services/ids';
import { cashFieldFor, cashOf, cashProblems, cashToDraft } from './cashDraft';
import CashFields from './CashFields';

const FIELDS = { date: day, note: text, amount };

// What the form is about, fixed when it opens. The route names a distributor (`person`), or a part
// of a saved settling up (`id`).
function subjectOf(books, { id, person }, today) {
  const part = byId(books.trades).get(id);
  const saved = part ? tradeGroupOf(books, part) : [];
  const distributor = part ? distributorOf(books, part) : distributorByKey(books, person);
  const choices = settleUpChoices(books, distributor, saved);
  const initial = {
    settleUpId: part?.settleUpId ?? newId(),
    date: part?.date ?? choices.reduce((first, { loan }) => settlingDay(loan.trade, first), today),
    note: part?.note,
    ticks: choices.map((choice) => !part || Boolean(choice.part)),
    ...cashToDraft(part ? cashOfAll(saved) : evenSettleUpCash(choices)),
  };
  // A loan's new settlement keeps its id, so a second tap on Save stores the same records again.
  return { saved, distributor, choices, initial, stampOf: cached(newRecordStamp) };
}

function Cash({ editor, chosenIn, isNew }) {
  const draft = usePreview(editor);
  return (
    <CashFields
      draft={draft}
      offer={evenSettleUpCash(chosenIn(draft))}
      offerName="difference"
      followsOffer={isNew}
    />
  );
}

export default function SettleUpFormScreen({ route }) {
  const books = useBooks();
  const today = useToday();
  const format = useAmountFormat();
  const [{ saved, distributor, choices, initial, stampOf }] = useState(() =>
    subjectOf(books, route.params, today),
  );
  const chosenIn = (draft) => choices.filter((choice, index) => draft.ticks[index]);

  const editor = useActionForm({
    fields: FIELDS,
    initial,
    prepare: (draft) => ({ ...draft, cash: cashOf(draft) }),
    toAction: (draft) => settlingUp(draft, chosenIn(draft), saved, stampOf),
    fieldOf: ({ field }) => cashFieldFor(field),
    problemsOf: (draft) => ({
      ...cashProblems(draft),
      ...settleUpProblems(draft, chosenIn(draft)),
    }),
    promptOf: (draft) => settleUpDoubt(books, draft, chosenIn(draft), saved),
    done: 'Settled up',
    onDone: () => finish(),
  });
  const { finish, finished } = useLeaving();

  return (
    <FormScreen
      editor={{ ...editor, type: 'trades', saved: saved[0], finish, finished }}
      title={`Settle up with ${distributor.name}`}
      saveLabel="Save"
    >
      <Panel title="Loans" subtitle="No stock moves: each of you keeps the goods in hand.">
        <FoldedRows
          rows={choices.map((choice) => ({ ...choice, id: choice.loan.trade.id }))}
          noun="loan"
          renderRow={({ id, loan, lines, cost }, index) => (
            <ToggleField
              key={id}
              name={`ticks.${index}`}
              label={`${loan.trade.kind === 'lend' ? 'They owe' : 'You owe'} ${describeLines(books, lines)}`}
              hint={joinParts(`Loan of ${formatDay(loan.trade.date)}`, `${format(cost)} at cost`)}
            />
          )}
        />
        <FieldError name="loans" />
      </Panel>
      <Panel tinted title="Cash">
        <Cash editor={editor} chosenIn={chosenIn} isNew={saved.length === 0} />
        <FieldError name="cash" />
      </Panel>
      <Panel>
        <DateField />
        <NoteField />
      </Panel>
    </FormScreen>
  );
}
