import Icon from '../Icon';
import Row from '../Row';
import Touch from '../Touch';
import Words from '../Words';
import useInputStyle from './useInputStyle';

/** Looks like an input, shows a value, and opens whatever chooses it. */
export default function OpenerBox({ label, shown, icon = 'down', tone, error, onPress }) {
  return (
    <Touch label={`${label}: ${shown}`} onPress={onPress} style={useInputStyle(error)}>
      <Row spread>
        <Words tone={tone} numberOfLines={2}>
          {shown}
        </Words>
        <Icon name={icon} tone="quiet" size={18} />
      </Row>
    </Touch>
  );
}
