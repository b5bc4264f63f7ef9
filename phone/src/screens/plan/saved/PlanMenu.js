import { planTitle } from '@fueltoll/core';
import { useState } from 'react';
import IconButton from '../../../components/IconButton';
import LinkRow from '../../../components/LinkRow';
import ListCard from '../../../components/ListCard';
import Sheet from '../../../components/Sheet';
import text from '../../../i18n';
import { showDone } from '../../../services/toasts';
import { amendPlan, deletePlan, duplicatePlan, reversePlan } from '../../../stores/plans';
import NameSheet from './NameSheet';

const { actions, done } = text.plan;

export default function PlanMenu({ plan, onDelete }) {
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const title = planTitle(plan);

  async function remove() {
    onDelete?.();
    showDone(done.deleted(title), { undo: await deletePlan(plan) });
  }

  const copyBy = (copy) => async () => showDone(done.saved(planTitle(await copy(plan))));
  const thenClose = (act) => () => act().then(close);

  return (
    <>
      <IconButton icon="more" label={actions.more(title)} onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <Sheet title={title} onClose={close}>
          <ListCard>
            <LinkRow icon="edit" title={actions.rename} onPress={() => setSheet('name')} />
            <LinkRow
              icon="copy"
              title={actions.duplicate}
              onPress={thenClose(copyBy(duplicatePlan))}
            />
            <LinkRow
              icon="swap"
              label={actions.reverse}
              title={actions.reverse}
              detail={actions.reverseDetail}
              onPress={thenClose(copyBy(reversePlan))}
            />
            <LinkRow
              icon="trash"
              tone="error"
              title={text.common.delete}
              onPress={thenClose(remove)}
            />
          </ListCard>
        </Sheet>
      )}
      {sheet === 'name' && (
        <NameSheet plan={plan} onSave={(named) => amendPlan(plan, named)} onClose={close} />
      )}
    </>
  );
}
