import { spellOutNumber } from '@mlm/books/text/numbers';
import { regionMark } from '../../services/region';
import Hint from '../Hint';

// Under a number that has two meanings, such as 1,200: the one that her region gives it.
export default function NumberReading({ text }) {
  const number = spellOutNumber(text, regionMark());
  return number ? <Hint variant="caption">{`Read as ${number}`}</Hint> : null;
}
