import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import text from '../../i18n';

export default function VehicleGone() {
  const navigation = useNavigation();
  const { title, message, action } = text.vehicles.gone;
  return (
    <Page title={text.vehicles.field}>
      <EmptyState emoji="🚗" title={title} message={message}>
        <Button
          kind="main"
          title={action}
          onPress={() => navigation.popTo('Tabs', { screen: 'Vehicles' })}
        />
      </EmptyState>
    </Page>
  );
}
