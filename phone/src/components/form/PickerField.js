import { View } from 'react-native';
import { FACE, themedStyles, useColors } from '../../theme';
import Field from './Field';
import OptionPicker from './OptionPicker';
import useInputStyle from './useInputStyle';

export default function PickerField({ label, hint, error, grow, options, value, onChange }) {
  const styles = useStyles();
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <View style={[useInputStyle(error), styles.box]}>
        <OptionPicker
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          dropdownIconColor={useColors().quiet}
          style={styles.picker}
        />
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { justifyContent: 'center', paddingHorizontal: 8 },
  picker: {
    minHeight: 45,
    borderWidth: 0,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: FACE.regular,
    fontSize: 16,
  },
}));
