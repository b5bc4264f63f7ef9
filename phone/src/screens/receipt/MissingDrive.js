import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import text from '../../i18n';

export default function MissingDrive({ successorId }) {
  const navigation = useNavigation();
  const { title, message, action } = successorId ? text.receipt.replaced : text.receipt.missing;
  const go = () =>
    successorId
      ? navigation.setParams({ id: successorId })
      : navigation.popTo('Tabs', { screen: 'Trips' });
  return (
    <EmptyState emoji="🧾" title={title} message={message}>
      <Button kind="main" title={action} onPress={go} />
    </EmptyState>
  );
}
