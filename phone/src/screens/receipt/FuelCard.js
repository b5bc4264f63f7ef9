import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EnergyLines from '../../components/EnergyLines';
import text from '../../i18n';
import { SPACE } from '../../theme';
import EditableCard from './EditableCard';

export default function FuelCard({ drive: { energy }, onEdit }) {
  const navigation = useNavigation();
  const { title, edit } = text.receipt.fuel;
  return (
    <EditableCard title={title(energy)} action={edit} onEdit={onEdit}>
      <EnergyLines energy={energy} />
      {energy.some(({ kind }) => kind === 'fuel') && (
        <Button
          kind="link"
          title={text.prices.title}
          onPress={() => navigation.navigate('FuelPrices')}
          style={styles.link}
        />
      )}
    </EditableCard>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -SPACE.md, marginLeft: -SPACE.xs },
});
