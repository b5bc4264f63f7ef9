import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import text from '../../i18n';

export default function FirstVehicle() {
  const navigation = useNavigation();
  const { title, message, action } = text.home.empty;
  return (
    <EmptyState emoji="🚗" title={title} message={message}>
      <Button
        kind="main"
        icon="plus"
        title={action}
        onPress={() => navigation.navigate('VehicleEdit')}
      />
    </EmptyState>
  );
}
