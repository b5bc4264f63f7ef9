import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import text from '../../i18n';
import { startDrive, useBlockedStart } from '../../stores/recording';
import SettingsButton from './SettingsButton';

export default function NoDrive() {
  const { obstacle, trip } = useBlockedStart();
  if (!obstacle) {
    return (
      <EmptyState emoji="🛣️" {...text.drive.idle}>
        <Button kind="main" icon="play" title={text.drive.start} onPress={startDrive} />
      </EmptyState>
    );
  }
  return (
    <EmptyState emoji="📍" {...text.drive.obstacles[obstacle]}>
      <SettingsButton kind="main" obstacle={obstacle} />
      <Button title={text.common.retry} onPress={() => startDrive(trip)} />
    </EmptyState>
  );
}
