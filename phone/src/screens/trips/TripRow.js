import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import DriveBadges from '../../components/drives/DriveBadges';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Tile from '../../components/Tile';
import Words from '../../components/Words';
import text from '../../i18n';
import { km, pesos, weekday } from '../../i18n/format';
import { BORDER, CORNER, themedStyles } from '../../theme';

/** It opens the receipt, unless drives are being selected: then `chosen` is true or false. */
export default memo(function TripRow({ drive, vehicle, chosen, onToggle }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const selecting = chosen !== undefined;
  const toggle = () => onToggle(drive);
  const facts = [text.trips.hours(drive), km(drive.distanceKm), vehicle].filter(Boolean);
  return (
    <Tile
      role={selecting ? 'checkbox' : 'button'}
      chosen={chosen}
      onPress={selecting ? toggle : () => navigation.navigate('Receipt', { id: drive.id })}
      onLongPress={toggle}
    >
      <Row gap="md">
        {selecting && (
          <View style={[styles.box, chosen && styles.ticked]}>
            {chosen && <Icon name="check" tone="onAction" size={16} />}
          </View>
        )}
        <Stack grow gap="xs">
          <Row spread>
            <Words kind="strong" numberOfLines={1}>
              {[weekday(drive.startAt), drive.note].filter(Boolean).join(' · ')}
            </Words>
            <Words kind="heading" plain style={styles.total}>
              {pesos(drive.total)}
            </Words>
          </Row>
          <Words kind="small" tone="quiet">
            {facts.join(' · ')}
          </Words>
          <DriveBadges drive={drive} />
        </Stack>
      </Row>
    </Tile>
  );
});

const useStyles = themedStyles((colors) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: CORNER.round,
    borderWidth: BORDER,
    borderColor: colors.off,
  },
  ticked: { borderColor: colors.action, backgroundColor: colors.action },
  total: { flexShrink: 0 },
}));
