import { planTitle } from '@fueltoll/core';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import ListCard from '../../../components/ListCard';
import Row from '../../../components/Row';
import text from '../../../i18n';
import { amendPlan, movePin } from '../../../stores/plans';
import PlanMenu from './PlanMenu';
import PlanSummary from './PlanSummary';

const words = text.plan.actions;

export default function SavedPlanCard({ plan, pins }) {
  const title = planTitle(plan);
  return (
    <ListCard>
      <PlanSummary plan={plan} />
      <Row spread>
        <Button
          kind="link"
          icon="pin"
          title={plan.pinned ? words.unpin : words.pin}
          label={`${plan.pinned ? words.unpin : words.pin} ${title}`}
          onPress={() => amendPlan(plan, { pinned: !plan.pinned })}
        />
        <Row gap="none">
          {plan.pinned && pins.length > 1 && (
            <>
              <IconButton
                icon="up"
                label={words.moveUp(title)}
                disabled={plan === pins[0]}
                onPress={() => movePin(plan, -1)}
              />
              <IconButton
                icon="down"
                label={words.moveDown(title)}
                disabled={plan === pins.at(-1)}
                onPress={() => movePin(plan, 1)}
              />
            </>
          )}
          <PlanMenu plan={plan} />
        </Row>
      </Row>
    </ListCard>
  );
}
