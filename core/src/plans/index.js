export {
  PLAN_LIMITS,
  planCostSchema,
  planFiguresForm,
  planNameForm,
  planSchema,
} from './schemas.js';
export { pointsOfPolyline } from './shape.js';
