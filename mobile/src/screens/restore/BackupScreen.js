import { writeBooksFile } from '@mlm/books/files/backup';
import { describeContents } from '@mlm/books/records/books';
import ActionButton from '../../components/ActionButton';
import Hint from '../../components/Hint';
import Panel from '../../components/Panel';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import { useBooks } from '../../hooks/useBooks';
import { useShareFile } from '../../hooks/useShareFile';
import RestorePanels from './RestorePanels';
import { useFoundBooks } from './useFoundBooks';

export default function BackupScreen() {
  const books = useBooks();
  const share = useShareFile();
  return (
    <Screen title="Backup and restore">
      <Scroll>
        <Panel title="Back up">
          <Hint>
            Your books exist only on this device. Keep a copy somewhere else, such as your email or
            a cloud drive.
          </Hint>
          <Hint>{`They hold ${describeContents(books)}.`}</Hint>
          <ActionButton
            kind="primary"
            label="Back up now"
            onPress={() => share('books', 'json', () => writeBooksFile(books))}
          />
        </Panel>
        <RestorePanels canDiscard found={useFoundBooks({ storeLost: false })} />
      </Scroll>
    </Screen>
  );
}
