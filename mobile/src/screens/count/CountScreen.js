import { useEffect, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { deviceStorage } from '../../storage/device';
import { draftKeeper } from '../../storage/drafts';
import CountForm from './CountForm';

// Waits for what she had typed before, if anything, so that the form starts from it.
export default function CountScreen({ route }) {
  const { user } = useSession();
  const { id, productId } = route.params ?? {};
  const [keeper] = useState(() => draftKeeper(deviceStorage, user.id, `count-${id ?? 'new'}`));
  const [start, setStart] = useState(null);
  useEffect(() => {
    keeper
      .read()
      .catch(() => null)
      .then((draft) => setStart({ draft }));
  }, [keeper]);
  return start && <CountForm id={id} productId={productId} keeper={keeper} draft={start.draft} />;
}
