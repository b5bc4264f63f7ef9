import Page from '../../components/Page';
import text from '../../i18n';

export default function HomeScreen() {
  return <Page title={text.common.appName} />;
}
