import { unstable_createElement as createElement, useColorScheme } from 'react-native';
import Field from './Field';
import useInputStyle from './useInputStyle';

export default function DayField({ label, hint, error, grow, value, latest, onChange }) {
  const style = [useInputStyle(error), { boxSizing: 'border-box', colorScheme: useColorScheme() }];
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      {createElement('input', {
        type: 'date',
        'aria-label': label,
        value,
        max: latest,
        onChange: (event) => onChange(event.target.value),
        style,
      })}
    </Field>
  );
}
