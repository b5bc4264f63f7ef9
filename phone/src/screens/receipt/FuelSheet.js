import { correctEnergy, energyForm, shownFigures } from '@fueltoll/core';
import FormSheet from '../../components/form/FormSheet';
import useCheckedForm from '../../hooks/useCheckedForm';
import text from '../../i18n';
import { changeDrive } from '../../stores/receipts';
import FuelFields from './FuelFields';

function valuesOf(line) {
  const { units, unitPrice } = shownFigures(line);
  return { kind: line.kind, by: 'units', figure: units, unitPrice };
}

const corrected = (drive, { lines }) =>
  correctEnergy(
    drive,
    lines.map(({ by, figure, unitPrice }) => ({ [by]: figure, unitPrice })),
  );

export default function FuelSheet({ drive, onClose }) {
  const form = useCheckedForm(energyForm, { lines: drive.energy.map(valuesOf) });
  const { value, error } = energyForm.validate(form.watch());
  const preview = error ? null : corrected(drive, value).energy;
  return (
    <FormSheet
      title={text.receipt.fuel.edit}
      form={form}
      onSave={(typed) => changeDrive(drive, (latest) => corrected(latest, typed))}
      onClose={onClose}
    >
      {drive.energy.map((line, index) => (
        <FuelFields
          key={index}
          form={form}
          name={`lines.${index}`}
          line={line}
          preview={preview?.[index]}
        />
      ))}
    </FormSheet>
  );
}
