import FullStop from '../components/FullStop';
import text from '../i18n';
import { restoreSession, useSession } from '../stores/session';

export default function Unreadable() {
  const notice = useSession((session) => session.notice);
  return <FullStop title={text.account.unreadable} message={notice} onRetry={restoreSession} />;
}
