import { StyleSheet } from 'react-native';
import Badge from '../../../components/Badge';
import FuelTollBar from '../../../components/FuelTollBar';
import Row from '../../../components/Row';
import Tile from '../../../components/Tile';
import Words from '../../../components/Words';
import text from '../../../i18n';
import { SPACE } from '../../../theme';
import RouteFigures from './RouteFigures';

const words = text.plan.routes;
const BADGE_TONES = { fastest: 'good', cheapest: 'good', ferry: 'caution' };

export default function RouteCard({ option, chosen, onChoose }) {
  const { route, badges, trade, energy, fuelCost, tollTotal } = option;
  return (
    <Tile chosen={chosen} onPress={onChoose} style={styles.card}>
      <RouteFigures option={option} chosen={chosen} />
      <Words kind="strong">{words.name(route.mainRoads)}</Words>
      {badges.length > 0 && (
        <Row wrap gap="xs">
          {badges.map((badge) => (
            <Badge key={badge} title={words.badges[badge]} tone={BADGE_TONES[badge]} />
          ))}
        </Row>
      )}
      {trade && <Words kind="small">{words.trade(trade)}</Words>}
      <FuelTollBar
        fuelName={words.energyName(energy)}
        fuelCost={fuelCost}
        tollTotal={route.incomplete && !tollTotal ? null : tollTotal}
      />
      {route.crossings.length > 0 && (
        <Words kind="small" tone="quiet">
          {words.tolls(route.crossings)}
        </Words>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm } });
