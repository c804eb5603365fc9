import { changingSettings } from '@mlm/books/books';
import { foldText } from '@mlm/books/characters';
import { categorySchema } from '@mlm/books/settings';
import * as z from 'zod';
import NameListEditor from '../../components/form/NameListEditor';
import TextField from '../../components/form/TextField';
import Panel from '../../components/Panel';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import { useFeedback } from '../../context/FeedbackContext';
import { useBooks } from '../../hooks/useBooks';
import { useAction, useCommit } from '../../hooks/useCommit';
import { useTypedForm } from '../../hooks/useTypedForm';

const editingCategories = (edit) => (books) =>
  changingSettings(books, { expenseCategories: edit(books.settings.expenseCategories) });

export default function CategoriesScreen() {
  const { expenseCategories } = useBooks().settings;
  const commit = useCommit();
  const act = useAction();
  const { notify } = useFeedback();
  const isNew = (name) =>
    !expenseCategories.some((category) => foldText(category) === foldText(name));

  const editor = useTypedForm({
    initial: { name: '' },
    schema: z.object({ name: categorySchema().refine(isNew, 'You already have this category') }),
    onSubmit: async ({ name }) => {
      await commit(editingCategories((categories) => [...categories, name]));
      editor.reset();
      notify('Category added');
    },
  });

  const remove = (name) =>
    act(
      editingCategories((categories) => categories.filter((category) => category !== name)),
      {
        prompt: {
          title: `Remove ${name}?`,
          message: 'Past expenses keep this category.',
          confirmLabel: 'Remove',
          destructive: true,
        },
        done: 'Category removed',
      },
    );

  return (
    <Screen title="Expense categories">
      <Scroll>
        <Panel>
          <NameListEditor
            editor={editor}
            addLabel="Add category"
            names={[...new Set(expenseCategories)]}
            onRemove={remove}
          >
            <TextField name="name" label="New category" onSubmitEditing={editor.submit} />
          </NameListEditor>
        </Panel>
      </Scroll>
    </Screen>
  );
}
