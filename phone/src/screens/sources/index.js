import SourcesScreen from './SourcesScreen';

export default {
  screens: [{ name: 'Sources', path: 'sources', component: SourcesScreen, audience: 'anyone' }],
};
