import { byId } from '@mlm/books/cache/indexes';
import { formatDay } from '@mlm/books/text/days';
import { formatCount } from '@mlm/books/text/format';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { useSnapshotGetter } from '../../hooks/useBooks';
import { currentDay } from '../../services/clock';
import { deviceStorage } from '../../storage/device';
import { draftKeeper } from '../../storage/drafts';
import CountForm from './CountForm';

const startAnewPrompt = ({ date, counts }) => ({
  title: `Your count of ${formatDay(date)} is not saved`,
  message: `It has ${formatCount(Object.keys(counts).length, 'product')}. Starting a new count discards it.`,
  confirmLabel: 'Start a new one',
  cancelLabel: 'Continue it',
  destructive: true,
});

// Waits for what she had typed before, if anything, so that the form starts from it.
function NewCount({ productId }) {
  const { user } = useSession();
  const { ask } = useFeedback();
  const latest = useSnapshotGetter();
  const [keeper] = useState(() => draftKeeper(deviceStorage, user.id, 'count'));
  const [start, setStart] = useState(null);

  const findDraft = useEffectEvent(async () => {
    const draft = await keeper.read();
    // The app may have closed between saving a count and dropping its draft.
    if (!draft || byId(latest().books.counts).has(draft.id)) return null;
    const mayBeForgotten = productId || draft.keptOn !== currentDay();
    if (mayBeForgotten && (await ask(startAnewPrompt(draft)))) return keeper.write(null);
    return draft;
  });
  useEffect(() => {
    findDraft()
      .catch(() => null)
      .then((draft) => setStart({ draft }));
  }, []);

  return start && <CountForm productId={productId} keeper={keeper} draft={start.draft} />;
}

export default function CountScreen({ route }) {
  const { id, productId } = route.params ?? {};
  return id ? <CountForm id={id} /> : <NewCount productId={productId} />;
}
