import EmptyState from '../../../components/EmptyState';
import Page from '../../../components/Page';
import text from '../../../i18n';
import { useVehicleLogs } from '../../../stores/vehicles';
import EntryEditor from './EntryEditor';

export default function EntryScreen({ route, vehicle, kind }) {
  const { id } = route.params;
  const entry = useVehicleLogs(vehicle.id).find((logged) => logged.id === id);
  if (entry || !id)
    return <EntryEditor key={id} vehicle={vehicle} kind={entry?.kind ?? kind} entry={entry} />;
  return (
    <Page title={text.logs[kind].edit}>
      <EmptyState emoji={text.logs[kind].emoji} {...text.logs.form.gone} />
    </Page>
  );
}
