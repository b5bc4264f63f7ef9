import HomeScreen from './HomeScreen';

export default { tab: { name: 'Home', path: '', icon: 'home', component: HomeScreen } };
