import { CSV_LISTS, writeCsv } from '@mlm/books/files/csv';
import Hint from '../../components/Hint';
import LinkGroup from '../../components/LinkGroup';
import LinkRow from '../../components/LinkRow';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import { usePremium } from '../../context/PremiumContext';
import { useBooks } from '../../hooks/useBooks';
import { useCsvExport } from '../../hooks/useCsvExport';

export default function ExportScreen() {
  const books = useBooks();
  const { premium } = usePremium();
  const exportCsv = useCsvExport();

  return (
    <Screen title="CSV export">
      <Scroll>
        <Hint>
          Each file holds every record of its list, for a spreadsheet. It is not a backup.
        </Hint>
        <LinkGroup>
          {Object.entries(CSV_LISTS).map(([list, { label }]) => (
            <LinkRow
              key={list}
              title={label}
              trailingIcon={premium ? 'export-variant' : 'lock-outline'}
              onPress={() => exportCsv(list, () => writeCsv(books, list))}
            />
          ))}
        </LinkGroup>
      </Scroll>
    </Screen>
  );
}
