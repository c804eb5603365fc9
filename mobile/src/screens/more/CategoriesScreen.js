import { changingSettings } from '@mlm/books/records/actions';
import * as parts from '@mlm/books/records/schemaParts';
import { categorySchema, repeatedCategoryProblem } from '@mlm/books/records/settings';
import * as z from 'zod';
import NameListEditor from '../../components/form/NameListEditor';
import TextField from '../../components/form/TextField';
import Panel from '../../components/Panel';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import { useFeedback } from '../../context/FeedbackContext';
import { useTypedForm } from '../../forms/useTypedForm';
import { useBooks } from '../../hooks/useBooks';
import { useAction, useCommit } from '../../hooks/useCommit';

const editingCategories = (edit) => (books) =>
  changingSettings(books, { expenseCategories: edit(books.settings.expenseCategories) });

export default function CategoriesScreen() {
  const { expenseCategories } = useBooks().settings;
  const commit = useCommit();
  const act = useAction();
  const { notify } = useFeedback();

  const editor = useTypedForm({
    initial: { name: '' },
    schema: parts.withRules(z.object({ name: categorySchema() }), ({ name }) => ({
      name: repeatedCategoryProblem(expenseCategories, name),
    })),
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
