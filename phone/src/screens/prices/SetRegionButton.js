import Button from '../../components/Button';
import text from '../../i18n';
import { showDone } from '../../services/toasts';
import { setPriceRegion } from '../../stores/prices';

export default function SetRegionButton({ region }) {
  async function choose() {
    await setPriceRegion(region);
    showDone(text.prices.regionSet(region));
  }

  return <Button kind="main" title={text.prices.setRegion} onPress={choose} />;
}
