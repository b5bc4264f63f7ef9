import { AppState } from 'react-native';
import { takeFixes, wakeRecording } from './active';
import { onFixes } from './receiver';

onFixes(takeFixes);
AppState.addEventListener('change', (state) => state === 'active' && wakeRecording());
wakeRecording();
