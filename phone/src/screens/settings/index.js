import SettingsScreen from './SettingsScreen';

export default {
  tab: { name: 'Settings', path: 'settings', icon: 'sliders', component: SettingsScreen },
};
