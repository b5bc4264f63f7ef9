import PlanScreen from './PlanScreen';
import PlanWatcher from './PlanWatcher';
import SavedPlanScreen from './SavedPlanScreen';
import SavedPlansScreen from './SavedPlansScreen';
import SharedPlanScreen from './SharedPlanScreen';

/** The aliases catch a link too damaged to match, so that it is still told what is wrong. */
const SHARED_PATH = { path: 'p/:token', alias: ['p', 'p/*'] };

export default {
  tab: { name: 'Plan', path: 'plan', icon: 'place', component: PlanScreen },
  screens: [
    { name: 'SavedPlans', path: 'saved', component: SavedPlansScreen },
    { name: 'SavedPlan', path: 'saved/:id', component: SavedPlanScreen },
    { name: 'SharedPlan', path: SHARED_PATH, component: SharedPlanScreen, audience: 'anyone' },
  ],
  Watcher: PlanWatcher,
};
