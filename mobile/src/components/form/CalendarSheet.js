import { dateOfDay, dayOf, FIRST_YEAR, LAST_YEAR } from '@mlm/books/days';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import Sheet from '../Sheet';

registerTranslation('en', en);

export default function CalendarSheet({ title, day, onPick, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.calendar}>
        <Calendar
          locale="en"
          mode="single"
          date={day && dateOfDay(day)}
          startYear={FIRST_YEAR}
          endYear={LAST_YEAR}
          onChange={({ date }) => onPick(dayOf(date))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { height: 420, flexShrink: 1 } });
