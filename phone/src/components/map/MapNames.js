import { Circle, G, Rect, Text } from 'react-native-svg';
import { FACE, useColors } from '../../theme';
import { LABEL_SIZE, labelFont, placeLabels } from './drawing/labels';

const centredIn = ({ x, y, width, height }, face) => ({
  x: x + width / 2,
  y: y + height / 2 + LABEL_SIZE * 0.36,
  textAnchor: 'middle',
  ...labelFont(face),
});

export default function MapNames(scene) {
  const colors = useColors();
  const { flags, towns } = placeLabels(scene);
  return (
    <>
      {towns.map(({ name, spot, box }) => (
        <G key={name} fill={colors.quiet} strokeLinejoin="round">
          <Circle cx={spot.x} cy={spot.y} r={1.75} />
          <Text {...centredIn(box, FACE.regular)} stroke={colors.mapLand} strokeWidth={3}>
            {name}
          </Text>
          <Text {...centredIn(box, FACE.regular)}>{name}</Text>
        </G>
      ))}
      {flags.map(({ id, name, box }) => (
        <G key={id}>
          <Rect {...box} rx={box.height / 2} fill={colors.text} />
          <Text {...centredIn(box, FACE.bold)} fill={colors.card}>
            {name}
          </Text>
        </G>
      ))}
    </>
  );
}
