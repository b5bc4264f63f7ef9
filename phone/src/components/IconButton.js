import { StyleSheet } from 'react-native';
import useAction from '../hooks/useAction';
import Icon from './Icon';
import Touch from './Touch';

export default function IconButton({ icon, tone, onPress, style, ...rest }) {
  const [run] = useAction(onPress);
  return (
    <Touch onPress={() => run()} style={[styles.button, style]} {...rest}>
      <Icon name={icon} tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
