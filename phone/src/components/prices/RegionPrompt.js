import { isStalePrice } from '@fueltoll/core';
import { useNavigation } from '@react-navigation/native';
import useAction from '../../hooks/useAction';
import useToday from '../../hooks/useToday';
import text from '../../i18n';
import { setPriceRegion, usePriceRegion } from '../../stores/prices';
import Card from '../Card';
import LinkRow from '../LinkRow';
import ListCard from '../ListCard';
import RegionField from './RegionField';

/** Asks for the price region where a cost lacks one, and otherwise leads to Fuel prices. */
export default function RegionPrompt({ rates }) {
  const navigation = useNavigation();
  const today = useToday();
  const { region } = usePriceRegion();
  const [choose] = useAction(setPriceRegion);
  const fuel = rates?.find(({ kind }) => kind === 'fuel');
  if (!fuel) return null;

  const stale = fuel.priceDate && isStalePrice(fuel.priceDate, today);
  if (!region && (fuel.unitPrice == null || stale)) {
    return (
      <Card title={text.prices.prompt.title}>
        <RegionField hint={text.prices.prompt.hint} onChange={choose} />
      </Card>
    );
  }

  const remark = stale ? text.prices.prompt.stale(fuel.priceDate) : text.prices.references;
  return (
    <ListCard>
      <LinkRow
        emoji="⛽"
        title={text.prices.prompt.link(region)}
        detail={fuel.unitPrice == null ? text.prices.prompt.none : remark}
        onPress={() => navigation.navigate('FuelPrices')}
      />
    </ListCard>
  );
}
