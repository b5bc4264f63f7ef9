import { choiceOf } from '@fueltoll/core';
import Notice from '../../../components/Notice';
import RegionPrompt from '../../../components/prices/RegionPrompt';
import Stack from '../../../components/Stack';
import text from '../../../i18n';
import Breakdown from './Breakdown';
import PlanMap from './PlanMap';
import RouteCard from './RouteCard';

const words = text.plan.routes;

export default function RouteChoices({ editor: { plan, estimate, change } }) {
  const { routes, options, chosen, rates, priced } = estimate;
  if (!chosen) return null;
  return (
    <>
      <PlanMap plan={plan} routes={routes} chosen={chosen.route} />
      {chosen.route.approximate && <Notice tone="caution" message={words.approximate} />}
      <Stack role="radiogroup" aria-label={words.label}>
        {options.map((option, index) => (
          <RouteCard
            key={index}
            option={option}
            chosen={option === chosen}
            onChoose={() => change({ choice: choiceOf(option.route) })}
          />
        ))}
      </Stack>
      <Breakdown plan={plan} option={chosen} />
      {priced && <RegionPrompt rates={rates} />}
    </>
  );
}
