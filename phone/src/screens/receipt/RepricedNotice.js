import { undoReprice } from '@fueltoll/core';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import text from '../../i18n';
import { changeDrive } from '../../stores/receipts';

export default function RepricedNotice({ drive }) {
  const { original, undo } = text.receipt.reprice;
  return (
    <Notice message={original(drive.original)}>
      <Button icon="undo" title={undo} onPress={() => changeDrive(drive, undoReprice)} />
    </Notice>
  );
}
