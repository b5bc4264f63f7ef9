import TollsWatcher from '../../components/tolls/TollsWatcher';
import ReceiptScreen from './ReceiptScreen';

export default {
  screens: [{ name: 'Receipt', path: 'receipt/:id', component: ReceiptScreen }],
  Watcher: TollsWatcher,
};
