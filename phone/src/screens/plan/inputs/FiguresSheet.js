import { planFiguresForm } from '@fueltoll/core';
import Bound from '../../../components/form/Bound';
import FormSheet from '../../../components/form/FormSheet';
import Stack from '../../../components/Stack';
import Words from '../../../components/Words';
import useCheckedForm from '../../../hooks/useCheckedForm';
import useRates from '../../../hooks/useRates';
import text from '../../../i18n';

const words = text.plan.figures;

export default function FiguresSheet({ vehicle, typed, onSave, onClose }) {
  const form = useCheckedForm(planFiguresForm, typed);
  const usual = useRates(vehicle);
  return (
    <FormSheet
      title={words.title}
      saveTitle={words.apply}
      form={form}
      onSave={onSave}
      onClose={onClose}
    >
      <Words tone="quiet">{words.about}</Words>
      {usual.map((rate) => (
        <Stack key={rate.kind}>
          <Bound
            form={form}
            name={`${rate.kind}.kmPerUnit`}
            label={words.efficiency(rate.kind)}
            hint={text.costs.efficiency(rate)}
            inputMode="decimal"
          />
          <Bound
            form={form}
            name={`${rate.kind}.unitPrice`}
            label={words.price(rate.kind)}
            hint={text.costs.price(rate)}
            inputMode="decimal"
          />
        </Stack>
      ))}
    </FormSheet>
  );
}
