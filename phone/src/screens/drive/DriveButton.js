import { isPaused } from '@fueltoll/core';
import Button from '../../components/Button';
import useStartDrive from '../../hooks/useStartDrive';
import text from '../../i18n';
import { openDrive } from '../../navigation/driveRoutes';
import { useRecording } from '../../stores/recording';
import RecordingNotices from './RecordingNotices';

export default function DriveButton() {
  const { recording } = useRecording();
  const start = useStartDrive();
  if (!recording)
    return <Button kind="main" icon="play" title={text.drive.start} onPress={start} />;
  const paused = isPaused(recording);
  return (
    <>
      <RecordingNotices />
      <Button
        kind="main"
        icon={paused ? 'pause' : 'locate'}
        title={text.drive.open(paused)}
        onPress={openDrive}
      />
    </>
  );
}
