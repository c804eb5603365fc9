import { changingSettings } from '@mlm/books/records/actions';
import { settingsSchema } from '@mlm/books/records/settings';
import { formatCount, formatNumber } from '@mlm/books/text/format';
import { useState } from 'react';
import { Portal } from 'react-native-paper';
import FormSheet from '../../components/form/FormSheet';
import TextField from '../../components/form/TextField';
import LinkGroup from '../../components/LinkGroup';
import LinkRow from '../../components/LinkRow';
import Panel from '../../components/Panel';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import Segments from '../../components/Segments';
import { APPEARANCES, useAppearance } from '../../context/AppearanceContext';
import { useFeedback } from '../../context/FeedbackContext';
import { whole } from '../../forms/formValues';
import { useTypedForm } from '../../forms/useTypedForm';
import { useBooks } from '../../hooks/useBooks';
import { useCommit } from '../../hooks/useCommit';

function LowStockSheet({ onClose }) {
  const commit = useCommit();
  const editor = useTypedForm({
    fields: { lowStockDefault: whole },
    initial: { lowStockDefault: useBooks().settings.lowStockDefault },
    schema: settingsSchema().pick({ lowStockDefault: true }),
    onSubmit: async (fields) =>
      (await commit((books) => changingSettings(books, fields))) && onClose(),
  });
  return (
    <FormSheet editor={editor} title="Low-stock default" submitLabel="Save" onClose={onClose}>
      <TextField
        name="lowStockDefault"
        label="Low stock at"
        inputMode="numeric"
        hint="New products start with this. Existing ones keep their own."
      />
    </FormSheet>
  );
}

export default function PreferencesScreen({ navigation }) {
  const { settings, mileageRates } = useBooks();
  const { choice, choose } = useAppearance();
  const { attempt } = useFeedback();
  const [editingLowStock, setEditingLowStock] = useState(false);
  const to = (route) => () => navigation.navigate(route);

  return (
    <Screen title="Settings">
      <Scroll>
        <LinkGroup>
          <LinkRow
            icon="cash"
            title="Currency"
            detail={settings.currency}
            onPress={to('Currency')}
          />
          <LinkRow
            icon="car-outline"
            title="Mileage rates"
            detail={mileageRates.length > 0 ? formatCount(mileageRates.length, 'year') : 'None set'}
            onPress={to('Rates')}
          />
          <LinkRow
            icon="package-variant"
            title="Low-stock default"
            detail={formatNumber(settings.lowStockDefault)}
            onPress={() => setEditingLowStock(true)}
          />
          <LinkRow
            icon="tag-outline"
            title="Expense categories"
            detail={formatCount(settings.expenseCategories.length, 'category', 'categories')}
            onPress={to('Categories')}
          />
        </LinkGroup>
        <Panel title="Appearance">
          <Segments
            label="Appearance"
            options={APPEARANCES}
            value={choice}
            onChange={(next) => attempt('Not saved', () => choose(next))}
          />
        </Panel>
      </Scroll>
      {editingLowStock && (
        <Portal>
          <LowStockSheet onClose={() => setEditingLowStock(false)} />
        </Portal>
      )}
    </Screen>
  );
}
