import { dateOfDay, dayOf, FIRST_YEAR, LAST_YEAR, yearOf } from '@mlm/books/text/days';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { currentDay } from '../../services/clock';
import Sheet from '../Sheet';

registerTranslation('en', en);

// The library can scroll its list of years only among the first thirty, so the list starts within
// reach of the year in view. Any other year can be typed. With no day yet, it may reach `longAgo`.
function yearsAround(year, longAgo) {
  return {
    startYear: Math.max(year - (longAgo ? 100 : 21), FIRST_YEAR),
    endYear: Math.min(year + (longAgo ? 0 : 8), LAST_YEAR),
  };
}

export default function CalendarSheet({ title, day, longAgo, onPick, onClose }) {
  // The calendar's list of years cannot scroll freely inside a ScrollView.
  const { top, bottom } = useSafeAreaInsets();
  const Frame = useWindowDimensions().height - top - bottom < SHORTEST_WINDOW ? ScrollView : View;
  const theme = useTheme();
  // The library fades the month's name, which leaves our muted colour too faint.
  const colors = { ...theme.colors, onSurfaceVariant: theme.colors.onSurface };
  return (
    <Sheet raised title={title} onClose={onClose}>
      <Frame>
        <View style={styles.frame}>
          <View style={styles.calendar}>
            <ThemeProvider theme={{ ...theme, colors }}>
              <Calendar
                locale="en"
                mode="single"
                date={day && dateOfDay(day)}
                {...yearsAround(yearOf(day ?? currentDay()), longAgo && !day)}
                onChange={({ date }) => onPick(dayOf(date))}
              />
            </ThemeProvider>
          </View>
        </View>
      </Frame>
    </Sheet>
  );
}

// The library's buttons are 40 points, so the calendar is drawn larger. Its height holds six weeks.
const SCALE = 1.125;
const HEIGHT = 448;
const SHORTEST_WINDOW = 600;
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
