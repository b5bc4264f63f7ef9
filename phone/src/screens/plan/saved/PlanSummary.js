import { planTitle, tripTitle } from '@fueltoll/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Stack from '../../../components/Stack';
import Touch from '../../../components/Touch';
import Words from '../../../components/Words';
import text from '../../../i18n';
import { day } from '../../../i18n/format';
import { useLastCost } from '../../../stores/plans';
import { SPACE } from '../../../theme';

/** A saved plan with its last cost and the day of it. A tap opens it. */
export default function PlanSummary({ plan }) {
  const { navigate } = useNavigation();
  const cost = useLastCost(plan);
  return (
    <Touch onPress={() => navigate('SavedPlan', { id: plan.id })} style={styles.row}>
      <Stack grow gap="none">
        <Words kind="strong" numberOfLines={2}>
          {planTitle(plan)}
        </Words>
        <Words kind="small" tone="quiet" numberOfLines={3}>
          {plan.name ? `${tripTitle(plan)}\n` : ''}
          {text.plan.party(plan)}
        </Words>
      </Stack>
      <Stack gap="none" style={styles.cost}>
        {cost && (
          <Words kind="heading" plain>
            {text.plan.amount(cost.total, cost.incomplete)}
          </Words>
        )}
        <Words kind="small" tone="quiet">
          {cost ? day(cost.costedAt) : text.plan.saved.notCosted}
        </Words>
      </Stack>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  cost: { alignItems: 'flex-end', maxWidth: '50%' },
});
