import { dateOfDay, dayOf, FIRST_YEAR, LAST_YEAR } from '@mlm/books/days';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import Sheet from '../Sheet';

registerTranslation('en', en);

export default function CalendarSheet({ title, day, onPick, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.frame}>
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
      </ScrollView>
    </Sheet>
  );
}

// The library's buttons are 40 points, so the calendar is drawn larger. Its height holds six weeks.
const SCALE = 1.125;
const HEIGHT = 448;
// The outer days are wider than their columns on a narrow phone.
const WIDTH_PERCENT = 97.5;

const styles = StyleSheet.create({
  frame: {
    height: HEIGHT * SCALE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  calendar: { width: `${WIDTH_PERCENT / SCALE}%`, height: HEIGHT, transform: [{ scale: SCALE }] },
});
