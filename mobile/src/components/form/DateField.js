import { formatDay } from '@mlm/books/days';
import { parseDay } from '@mlm/books/typedDay';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Portal } from 'react-native-paper';
import { useToday } from '../../hooks/useToday';
import Notice from '../Notice';
import CalendarSheet from './CalendarSheet';
import TextField from './TextField';

// A date can be typed, or picked from the calendar. A day still to come is usually a late entry
// left in the wrong year, so it is pointed out unless it `mayBeAhead`.
export default function DateField({ name = 'date', label = 'Date', mayBeAhead, ...props }) {
  const { setValue } = useFormContext();
  const today = useToday();
  const text = useWatch({ name });
  const [picking, setPicking] = useState(false);
  const read = text === formatDay(today) ? today : parseDay(text);
  const typed = typeof read === 'string' ? read : undefined;

  function pick(day) {
    setValue(name, formatDay(day), { shouldDirty: true });
    setPicking(false);
  }

  return (
    <>
      <TextField
        name={name}
        label={label}
        placeholder="Month day, year"
        autoCorrect={false}
        action={{
          icon: 'calendar',
          label: `Calendar for ${label.toLowerCase()}`,
          onPress: () => setPicking(true),
        }}
        {...props}
      />
      <Notice
        tone="warn"
        message={!mayBeAhead && typed > today && 'This day is still to come. Check the year.'}
      />
      {picking && (
        <Portal>
          <CalendarSheet
            title={label}
            day={typed}
            onPick={pick}
            onClose={() => setPicking(false)}
          />
        </Portal>
      )}
    </>
  );
}
