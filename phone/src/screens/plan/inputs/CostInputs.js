import { PLAN_LIMITS } from '@fueltoll/core';
import { useState } from 'react';
import Card from '../../../components/Card';
import Field from '../../../components/form/Field';
import OpenerBox from '../../../components/form/OpenerBox';
import Stepper from '../../../components/form/Stepper';
import Row from '../../../components/Row';
import text from '../../../i18n';
import FiguresSheet from './FiguresSheet';
import TypicalNote from './TypicalNote';
import VehicleChoice from './VehicleChoice';

/** What changes the cost and not the route. */
export default function CostInputs({ editor: { plan, estimate, change } }) {
  const [typing, setTyping] = useState(false);
  const { vehicle, rates } = estimate;
  const { label, shown } = text.plan.figures;
  return (
    <Card>
      <Row>
        <VehicleChoice vehicle={vehicle} onChange={change} />
        <Field grow label={label}>
          <OpenerBox
            label={label}
            shown={shown(rates)}
            icon="edit"
            onPress={() => setTyping(true)}
          />
        </Field>
      </Row>
      {!vehicle.id && <TypicalNote vehicle={vehicle} />}
      <Stepper
        label={text.plan.passengers}
        value={plan.passengers}
        min={1}
        max={PLAN_LIMITS.passengers}
        onChange={(passengers) => change({ passengers })}
      />
      {typing && (
        <FiguresSheet
          vehicle={vehicle}
          typed={estimate.typed}
          onSave={(typed) => change({ typed, vehicleId: vehicle.id ?? null })}
          onClose={() => setTyping(false)}
        />
      )}
    </Card>
  );
}
