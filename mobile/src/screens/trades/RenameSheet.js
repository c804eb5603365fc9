import { byId } from '@mlm/books/cache/indexes';
import { distributorOf, namesakeOf, renaming, standingWith } from '@mlm/books/trades/distributors';
import { useWatch } from 'react-hook-form';
import FormSheet from '../../components/form/FormSheet';
import TextField from '../../components/form/TextField';
import Notice from '../../components/Notice';
import { useActionForm } from '../../forms/useActionForm';
import { useBooks } from '../../hooks/useBooks';
import Standing from './Standing';

// Renames a distributor in all their trades. A name that someone else has merges the two.
export default function RenameSheet({ distributor, onClose }) {
  const books = useBooks();
  const editor = useActionForm({
    initial: { name: distributor.name },
    toAction: ({ name }, latest) =>
      renaming(
        latest,
        distributorOf(latest, byId(latest.trades).get(distributor.latest.id)),
        name.trim(),
      ),
    fieldOf: () => 'name',
    done: 'Renamed',
    onDone: onClose,
  });
  const namesake = namesakeOf(
    books,
    distributor,
    useWatch({ control: editor.form.control, name: 'name' }),
  );

  return (
    <FormSheet
      editor={editor}
      title="Rename"
      submitLabel={namesake ? 'Merge' : 'Save name'}
      onClose={onClose}
    >
      <TextField
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        hint="It changes in all their trades."
      />
      {namesake && (
        <>
          <Notice
            tone="warn"
            message={`You already trade with ${namesake.name}. Merging makes them one person for good, with this balance:`}
          />
          <Standing
            name={namesake.name}
            standing={standingWith(books, { trades: [...namesake.trades, ...distributor.trades] })}
          />
        </>
      )}
    </FormSheet>
  );
}
