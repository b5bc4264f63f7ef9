import { useNavigation } from '@react-navigation/native';
import LinkRow from '../../components/LinkRow';
import text from '../../i18n';

export default function SourcesLink() {
  const navigation = useNavigation();
  return (
    <LinkRow emoji="📚" title={text.sources.title} onPress={() => navigation.navigate('Sources')} />
  );
}
