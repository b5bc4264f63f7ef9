import ToggleRow from '../../components/ToggleRow';
import text from '../../i18n';
import { askToNotify, CAN_NOTIFY } from '../../services/notifications';
import { setSetting, useSettings } from '../../stores/settings';

export default function DigestToggle() {
  const { digestOn } = useSettings();
  const { label, notified, onHome, refused } = text.reports.digest;

  async function change(on) {
    if (on && CAN_NOTIFY && !(await askToNotify())) throw new Error(refused);
    await setSetting('digestOn', on);
  }

  return (
    <ToggleRow
      label={label}
      detail={CAN_NOTIFY ? notified : onHome}
      value={digestOn}
      onChange={change}
    />
  );
}
