import { Picker } from '@react-native-picker/picker';
import text from '../../i18n';

/** The platform's picker over `{ value, title }` options, with a prompt while none is chosen. */
export default function OptionPicker({ label, options, value, onChange, ...picker }) {
  const chosen = options.some((option) => option.value === value);
  const shown = chosen ? options : [{ value: '', title: text.common.choose }, ...options];
  return (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={chosen ? value : ''}
      onValueChange={(_, index) => (chosen || index > 0) && onChange(shown[index].value)}
      {...picker}
    >
      {shown.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.title} />
      ))}
    </Picker>
  );
}
