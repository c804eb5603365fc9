import { formatDay } from '@mlm/books/days';
import { parseDay } from '@mlm/books/typedDay';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Portal } from 'react-native-paper';
import CalendarSheet from './CalendarSheet';
import TextField from './TextField';

// A date can be typed, or picked from the calendar.
export default function DateField({ name = 'date', label = 'Date', ...props }) {
  const { getValues, setValue } = useFormContext();
  const [picking, setPicking] = useState(false);
  const typed = picking && parseDay(getValues(name));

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
      {picking && (
        <Portal>
          <CalendarSheet
            title={label}
            day={typeof typed === 'string' ? typed : undefined}
            onPick={pick}
            onClose={() => setPicking(false)}
          />
        </Portal>
      )}
    </>
  );
}
