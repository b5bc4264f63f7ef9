export { efficiencyInUse } from './inUse.js';
export { measureEfficiency, measureVehicle, vouchFor } from './measure.js';
export { PROFILE_TYPES, VEHICLE_TYPES } from './schemas.js';
