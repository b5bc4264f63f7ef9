import Loading from '../../components/Loading';
import Page from '../../components/Page';
import text from '../../i18n';
import { useRecording, useRecordingStatus } from '../../stores/recording';
import DriveControls from './DriveControls';
import LiveDrive from './LiveDrive';
import NoDrive from './NoDrive';
import RecordingNotices from './RecordingNotices';

function FollowedDrive() {
  const { recording, points } = useRecording();
  return recording ? <LiveDrive recording={recording} points={points} /> : null;
}

export default function DriveScreen() {
  const status = useRecordingStatus();
  const isUnderWay = status === 'running' || status === 'paused';
  return (
    <Page
      title={text.drive.title}
      footer={isUnderWay && <DriveControls paused={status === 'paused'} />}
    >
      <RecordingNotices />
      {status === 'loading' && <Loading />}
      {status === 'idle' && <NoDrive />}
      <FollowedDrive />
    </Page>
  );
}
