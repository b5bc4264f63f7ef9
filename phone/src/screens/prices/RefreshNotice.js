import Button from '../../components/Button';
import Notice from '../../components/Notice';
import text from '../../i18n';
import { useOnline } from '../../stores/connection';
import { refreshRegionPrices } from '../../stores/prices';

export default function RefreshNotice({ region, copy }) {
  const online = useOnline();
  if (online && !copy.error) return null;
  const { title, failed, message } = text.prices.offline;
  return (
    <Notice tone="caution" title={online ? failed : title} message={message(copy.fetchedAt)}>
      {online && <Button title={text.common.retry} onPress={() => refreshRegionPrices(region)} />}
    </Notice>
  );
}
