import Button from '../../components/Button';
import Notice from '../../components/Notice';
import text from '../../i18n';
import { pauseDrive, useRecordingStatus } from '../../stores/recording';

/** A session can expire during a drive. Recording goes on, and must be stoppable without one. */
export default function SignedOutNotice() {
  const status = useRecordingStatus();
  if (status === 'loading' || status === 'idle') return null;
  if (status === 'paused') return <Notice message={text.drive.signedOut.paused} />;
  return (
    <Notice tone="caution" message={text.drive.signedOut.recording}>
      <Button icon="pause" title={text.drive.pause} onPress={pauseDrive} />
    </Notice>
  );
}
