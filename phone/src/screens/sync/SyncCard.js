import { useNavigation } from '@react-navigation/native';
import LinkRow from '../../components/LinkRow';
import ListCard from '../../components/ListCard';
import useSyncSummary from '../../hooks/useSyncSummary';

export default function SyncCard() {
  const navigation = useNavigation();
  return (
    <ListCard>
      <LinkRow {...useSyncSummary()} onPress={() => navigation.navigate('SyncQueue')} />
    </ListCard>
  );
}
