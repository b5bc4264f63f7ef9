import SyncScreen from './SyncScreen';
import SyncWatcher from './SyncWatcher';

export default {
  screens: [{ name: 'SyncQueue', path: 'queue', component: SyncScreen }],
  Watcher: SyncWatcher,
};
