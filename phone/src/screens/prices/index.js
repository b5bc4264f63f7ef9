import FuelPricesScreen from './FuelPricesScreen';
import PriceWatcher from './PriceWatcher';

export default {
  screens: [
    { name: 'FuelPrices', path: 'fuel-prices', component: FuelPricesScreen, audience: 'anyone' },
  ],
  Watcher: PriceWatcher,
};
