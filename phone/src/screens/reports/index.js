import DigestWatcher from './DigestWatcher';
import ReportScreen from './ReportScreen';

export default {
  screens: [{ name: 'Report', path: 'report', component: ReportScreen }],
  Watcher: DigestWatcher,
};
