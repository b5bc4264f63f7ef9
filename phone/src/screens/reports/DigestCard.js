import { useNavigation } from '@react-navigation/native';
import LinkRow from '../../components/LinkRow';
import ListCard from '../../components/ListCard';
import { reportParams } from '../../hooks/useReport';
import useWeekSpend from '../../hooks/useWeekSpend';
import text from '../../i18n';

export default function DigestCard() {
  const navigation = useNavigation();
  const { period, spend, loading, error } = useWeekSpend(1);
  if (loading || error) return null;
  const { title, body } = text.reports.digest;
  return (
    <ListCard>
      <LinkRow
        emoji="🗓️"
        title={title(spend)}
        detail={body(spend)}
        onPress={() => navigation.navigate('Report', reportParams(period))}
      />
    </ListCard>
  );
}
