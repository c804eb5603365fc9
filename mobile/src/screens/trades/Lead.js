import { describeLead } from '@mlm/books/trades/wording';
import Fact from '../../components/Fact';
import Hint from '../../components/Hint';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';

// The difference after cash, and whether she or `name` is ahead by it. `basis` says what it counts.
export default function Lead({ name, lead, basis }) {
  const books = useBooks();
  const format = useAmountFormat();
  return (
    <>
      <Fact strong label="Difference after cash" value={format(Math.abs(lead))} />
      <Hint>{`${describeLead(books, name, lead)} ${basis}`}</Hint>
    </>
  );
}
