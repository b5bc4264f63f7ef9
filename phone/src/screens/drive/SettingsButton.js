import Button from '../../components/Button';
import Notice from '../../components/Notice';
import text from '../../i18n';
import { openLocationSettings } from '../../services/locationSettings';

export default function SettingsButton({ obstacle, kind }) {
  if (!openLocationSettings) return <Notice message={text.drive.browserSettings} />;
  return (
    <Button
      kind={kind}
      title={text.drive.openSettings}
      onPress={() => openLocationSettings(obstacle)}
    />
  );
}
