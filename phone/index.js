import { registerRootComponent } from 'expo';
import './src/services/offlineShell';
import './src/services/recording/task';
import App from './App';

registerRootComponent(App);
