import { formatDay, yearOf } from '@mlm/books/text/days';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Portal } from 'react-native-paper';
import { day as dayKind } from '../../forms/formValues';
import { useToday } from '../../hooks/useToday';
import Notice from '../Notice';
import CalendarSheet from './CalendarSheet';
import TextBox from './TextBox';

// Late entries reach back this far. Anything older is more likely a slip.
const YEARS_BACK = 2;

function doubtAbout(day, today) {
  if (day > today) return 'This day is still to come. Check the year.';
  const years = yearOf(today) - yearOf(day);
  return years > YEARS_BACK && `This is ${years} years ago. Check the year.`;
}

// A date can be typed, or picked from the calendar. An unlikely year is pointed out, unless the
// field takes `anyYear`.
export default function DateField({ name = 'date', label = 'Date', anyYear, longAgo, ...props }) {
  const controller = useController({ name });
  const today = useToday();
  const { value: text, onChange } = controller.field;
  const { error } = controller.fieldState;
  const [picking, setPicking] = useState(false);
  const read = dayKind.fromText(text);
  const typed = typeof read === 'string' ? read : undefined;

  function pick(day) {
    onChange(formatDay(day));
    setPicking(false);
  }

  return (
    <>
      <TextBox
        controller={controller}
        label={label}
        placeholder="Like Mar 5, 2026"
        autoCorrect={false}
        action={{
          icon: 'calendar',
          label: `Calendar for ${label.toLowerCase()}`,
          onPress: () => setPicking(true),
        }}
        {...props}
        hint={typed && text !== formatDay(typed) ? `Read as ${formatDay(typed)}` : props.hint}
      />
      <Notice tone="warn" message={!anyYear && !error && typed && doubtAbout(typed, today)} />
      {picking && (
        <Portal>
          <CalendarSheet
            title={label}
            day={typed}
            longAgo={longAgo}
            onPick={pick}
            onClose={() => setPicking(false)}
          />
        </Portal>
      )}
    </>
  );
}
