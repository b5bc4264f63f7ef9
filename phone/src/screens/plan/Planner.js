import Page from '../../components/Page';
import CostInputs from './inputs/CostInputs';
import TripCard from './inputs/TripCard';
import PlanActions from './PlanActions';
import Outcome from './results/Outcome';
import RouteChoices from './results/RouteChoices';

/** The page on which a driver works on a plan, new or saved. Children stand at its top. */
export default function Planner({ editor, onTripChange = editor.change, children, ...page }) {
  return (
    <Page footer={editor.estimate.hasEnds && <PlanActions editor={editor} />} {...page}>
      {children}
      <TripCard plan={editor.plan} onChange={onTripChange} />
      <CostInputs editor={editor} />
      <Outcome editor={editor} />
      <RouteChoices editor={editor} />
    </Page>
  );
}
