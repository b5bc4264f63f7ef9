import { TextInput } from 'react-native';
import { useColors } from '../../theme';
import Field from './Field';
import useInputStyle from './useInputStyle';

/** Other props are TextInput's. A number takes `inputMode="decimal"`, and stays text until joi reads it. */
export default function TextField({ label, hint, error, grow, value, onChange, style, ...input }) {
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={useColors().quiet}
        value={String(value ?? '')}
        onChangeText={onChange}
        style={[useInputStyle(error), style]}
        {...input}
      />
    </Field>
  );
}
