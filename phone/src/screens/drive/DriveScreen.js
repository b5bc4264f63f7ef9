import Loading from '../../components/Loading';
import Page from '../../components/Page';
import text from '../../i18n';
import { useRecording } from '../../stores/recording';
import DriveControls from './DriveControls';
import LiveDrive from './LiveDrive';
import NoDrive from './NoDrive';
import RecordingNotices from './RecordingNotices';

export default function DriveScreen() {
  const { loading, recording, points } = useRecording();
  return (
    <Page title={text.drive.title} footer={recording && <DriveControls recording={recording} />}>
      <RecordingNotices />
      {loading && <Loading />}
      {recording && <LiveDrive recording={recording} points={points} />}
      {!loading && !recording && <NoDrive />}
    </Page>
  );
}
