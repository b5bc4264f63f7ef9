import { View } from 'react-native';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Words from '../../../components/Words';
import text from '../../../i18n';
import { duration, km } from '../../../i18n/format';

/** The two things that a driver trades: time at the left, pesos at the right. */
export default function RouteFigures({
  option: { route, total, perPassenger, incomplete },
  chosen,
}) {
  return (
    <View>
      <Row spread wrap>
        <Row gap="xs">
          <Words kind="heading" plain>
            {duration(route.durationMin)}
          </Words>
          {chosen && <Icon name="check" tone="link" size={18} />}
        </Row>
        <Words kind="heading" plain>
          {text.plan.amount(total, incomplete)}
        </Words>
      </Row>
      <Row spread wrap>
        <Words kind="small" tone="quiet">
          {km(route.distanceKm)}
        </Words>
        {total > 0 && (
          <Words kind="small" tone="quiet">
            {text.plan.routes.each(perPassenger)}
          </Words>
        )}
      </Row>
    </View>
  );
}
