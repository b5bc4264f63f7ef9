import TripsScreen from './TripsScreen';

export default { tab: { name: 'Trips', path: 'trips', icon: 'receipt', component: TripsScreen } };
