export { captureRef as pictureOf } from 'react-native-view-shot';
