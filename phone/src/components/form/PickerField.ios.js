import { useState } from 'react';
import text from '../../i18n';
import { useColors } from '../../theme';
import Button from '../Button';
import Sheet from '../Sheet';
import Field from './Field';
import OpenerBox from './OpenerBox';
import OptionPicker from './OptionPicker';

/** iOS draws a picker as a tall wheel, so it opens in a sheet and counts once Done is tapped. */
export default function PickerField({ label, hint, error, grow, options, value, onChange }) {
  const colors = useColors();
  const [wheel, setWheel] = useState(null);
  const shown = options.find((option) => option.value === value)?.title ?? text.common.choose;

  function finish() {
    setWheel(null);
    if (wheel.value !== value) onChange(wheel.value);
  }

  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <OpenerBox label={label} shown={shown} error={error} onPress={() => setWheel({ value })} />
      {wheel && (
        <Sheet title={label} onClose={() => setWheel(null)}>
          <OptionPicker
            label={label}
            options={options}
            value={wheel.value}
            onChange={(turned) => setWheel({ value: turned })}
            itemStyle={{ color: colors.text }}
          />
          <Button kind="main" title={text.common.done} onPress={finish} />
        </Sheet>
      )}
    </Field>
  );
}
