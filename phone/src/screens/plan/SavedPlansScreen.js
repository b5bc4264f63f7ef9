import { planTitle } from '@fueltoll/core';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListPage from '../../components/ListPage';
import text from '../../i18n';
import { usePins, usePlans } from '../../stores/plans';
import SavedPlanCard from './saved/SavedPlanCard';

const words = text.plan.saved;

export default function SavedPlansScreen({ navigation }) {
  const pins = usePins();
  const others = usePlans()
    .filter(({ pinned }) => !pinned)
    .sort((a, b) => planTitle(a).localeCompare(planTitle(b)));
  return (
    <ListPage
      title={words.title}
      data={[...pins, ...others]}
      renderItem={({ item }) => <SavedPlanCard plan={item} pins={pins} />}
      ListEmptyComponent={
        <EmptyState emoji="📌" {...words.empty}>
          <Button
            kind="main"
            title={words.planOne}
            onPress={() => navigation.popTo('Tabs', { screen: 'Plan' })}
          />
        </EmptyState>
      }
    />
  );
}
