import { dayOf, formatDay } from '@mlm/books/text/days';
import { usePreventRemove } from '@react-navigation/native';
import { Portal } from 'react-native-paper';
import ActionButton from '../../components/ActionButton';
import Hint from '../../components/Hint';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import ProgressDialog from '../../components/ProgressDialog';
import { useSnapshot } from '../../hooks/useBooks';
import EmailProof from '../account/EmailProof';
import { summarise } from './restorePrompts';
import { useRestore } from './useRestore';

// Every way to replace the books: those `found` on the device, a backup file, and undo.
export default function RestorePanels({ found = [], canDiscard }) {
  const { progress, fromFile, fromFound, discardFound, searchAgain, undo, forgetUndo } =
    useRestore();
  const { replaced, books } = useSnapshot();
  const restoredOn = replaced && formatDay(dayOf(new Date(replaced.at)));
  usePreventRemove(Boolean(progress), () => {});

  return (
    <>
      {found.map((offer) => (
        <Panel key={offer.key} tinted title={offer.title}>
          {offer.locked ? (
            <EmailProof onProven={searchAgain} />
          ) : offer.books ? (
            <>
              <Hint>{`It holds ${summarise(offer.books)}.`}</Hint>
              <ActionButton
                kind="primary"
                label="Use these books"
                onPress={() => fromFound(offer)}
              />
            </>
          ) : (
            <Notice message="It could not be read. Close the app fully and open it to try again." />
          )}
          {canDiscard && !offer.locked && (
            <ActionButton
              kind="text"
              destructive
              label="Delete these books"
              onPress={() => discardFound(offer)}
            />
          )}
        </Panel>
      ))}
      <Panel title="Restore">
        <Hint>
          Replaces these books with a backup file. You see what it holds before anything changes.
        </Hint>
        <ActionButton label="Restore from a file" onPress={fromFile} />
      </Panel>
      {replaced && (
        <Panel title="Last restore" subtitle={restoredOn}>
          <Hint>{`The books from ${replaced.undone ? 'that restore' : 'before it'} are set aside until the next restore.`}</Hint>
          <ActionButton
            label={replaced.undone ? 'Redo last restore' : 'Undo last restore'}
            onPress={undo}
          />
          {books && (
            <ActionButton
              kind="text"
              destructive
              label="Delete the set-aside books"
              onPress={forgetUndo}
            />
          )}
        </Panel>
      )}
      {progress && (
        <Portal>
          <ProgressDialog {...progress} />
        </Portal>
      )}
    </>
  );
}
