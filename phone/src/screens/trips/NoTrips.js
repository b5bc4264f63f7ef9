import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Loading from '../../components/Loading';
import Notice from '../../components/Notice';
import text from '../../i18n';

export default function NoTrips({ period, workOnly, isCurrent, loading, error, backToToday }) {
  if (loading) return <Loading />;
  if (error) return <Notice tone="error" message={error.message} />;
  return (
    <EmptyState emoji="🛣️" {...text.trips.empty(period.unit, workOnly)}>
      {!isCurrent && <Button title={text.trips.backTo(period.unit)} onPress={backToToday} />}
    </EmptyState>
  );
}
