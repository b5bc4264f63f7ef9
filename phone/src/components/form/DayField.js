import { localDay } from '@fueltoll/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { day } from '../../i18n/format';
import Field from './Field';
import OpenerBox from './OpenerBox';

/** `value` and `latest` are YYYY-MM-DD. */
export default function DayField({ label, hint, error, grow, value, latest, onChange }) {
  const [open, setOpen] = useState(false);

  function choose(_event, date) {
    setOpen(false);
    onChange(localDay(date));
  }

  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <OpenerBox
        label={label}
        shown={day(value)}
        icon="calendar"
        error={error}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={parseISO(value)}
          maximumDate={latest && parseISO(`${latest}T23:59`)}
          onValueChange={choose}
          onDismiss={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
