import { figureToQuery, vehicleForm, vehicleFromForm, vehicleToForm } from '@fueltoll/core';
import { useEffect } from 'react';
import text from '../i18n';
import { showDone } from '../services/toasts';
import { ask } from '../stores/questions';
import { saveVehicle, useVehicles } from '../stores/vehicles';
import useCheckedForm from './useCheckedForm';

const valuesOf = (vehicle) => ({ ...vehicleToForm(vehicle), makeDefault: false });

/**
 * The form of a vehicle, or of a new one. `draft` is the vehicle as typed so far. `saveThen(next)`
 * checks the form, saves what has changed and hands the vehicle to `next`.
 */
export default function useVehicleForm(vehicle) {
  const isFirst = useVehicles().length === 0;
  const form = useCheckedForm(vehicleForm, valuesOf(vehicle));
  const changed = Object.keys(form.formState.dirtyFields).length > 0;
  const { reset } = form;

  // The log screen or another device may change the vehicle while this form is open.
  useEffect(() => {
    if (vehicle) reset(valuesOf(vehicle), { keepDirtyValues: true });
  }, [vehicle, reset]);

  async function save(typed, next) {
    if (vehicle && !changed) return next(vehicle);
    const fields = { id: vehicle?.id, ...vehicleFromForm(typed) };
    const unlikely = figureToQuery(fields, vehicle);
    if (unlikely && !(await ask(text.vehicles.dashboard.query(unlikely)))) return;
    const saved = await saveVehicle(fields, { makeDefault: typed.makeDefault || isFirst });
    reset(valuesOf(saved));
    showDone(text.vehicles.saved(saved.name));
    next(saved);
  }

  return {
    form,
    changed,
    draft: { id: vehicle?.id, ...vehicleFromForm(form.watch()) },
    change: (name, value) => form.setValue(name, value, { shouldDirty: true }),
    saveThen: (next) => form.handleSubmit((typed) => save(typed, next))(),
  };
}
