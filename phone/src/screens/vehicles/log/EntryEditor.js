import { vouchFor } from '@fueltoll/core';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Page from '../../../components/Page';
import useEntryForm from '../../../hooks/useEntryForm';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import useMeasuredLog from '../../../hooks/useMeasuredLog';
import text from '../../../i18n';
import { showDone } from '../../../services/toasts';
import { countUse } from '../../../services/usage';
import { saveEntries } from '../../../stores/logs';
import { ask } from '../../../stores/questions';
import { deleteRecord } from '../../../stores/records';
import EntryFields from './EntryFields';
import WhichVehicle from './WhichVehicle';

export default function EntryEditor({ vehicle, kind, entry }) {
  const words = text.logs[kind];
  const others = useMeasuredLog(vehicle, kind, entry?.id);
  const editing = useEntryForm(entry, others);
  const { form, preview } = editing;
  const leave = useLeaveGuard(editing.changed);

  async function save(typed) {
    const { other, span, usual } = preview;
    if (other) return form.setFocus('odometerKm');
    const doubtful = typed.full && span?.doubt && entry?.vouchedFor !== span.kmPerUnit;
    if (doubtful && !(await ask(words.ask(span, usual)))) return;
    const record = { ...entry, ...typed, vehicleId: vehicle.id, kind };
    await saveEntries([doubtful ? vouchFor(record, span) : record]);
    if (!entry) countUse('fill_logged');
    showDone(words.saved(span));
    leave();
  }

  async function remove() {
    leave();
    await deleteRecord('log', entry);
    showDone(text.logs.form.deleted, { undo: () => saveEntries([entry]) });
  }

  return (
    <Page
      title={entry ? words.edit : words.add}
      actions={
        entry && (
          <IconButton icon="trash" tone="error" label={text.logs.form.delete} onPress={remove} />
        )
      }
      footer={<Button kind="main" title={text.common.save} onPress={form.handleSubmit(save)} />}
    >
      <WhichVehicle vehicle={vehicle} fixed={Boolean(entry)} />
      <EntryFields editing={editing} others={others} isNew={!entry} />
    </Page>
  );
}
