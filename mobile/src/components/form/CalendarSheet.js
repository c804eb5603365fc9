import { dateOfDay, dayOf, FIRST_YEAR, LAST_YEAR } from '@mlm/books/days';
import { ScrollView, StyleSheet } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import Sheet from '../Sheet';

registerTranslation('en', en);

export default function CalendarSheet({ title, day, onPick, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.calendar}>
        <Calendar
          locale="en"
          mode="single"
          date={day && dateOfDay(day)}
          startYear={FIRST_YEAR}
          endYear={LAST_YEAR}
          onChange={({ date }) => onPick(dayOf(date))}
        />
      </ScrollView>
    </Sheet>
  );
}

// Tall enough for a month of six weeks.
const styles = StyleSheet.create({ calendar: { height: 448 } });
