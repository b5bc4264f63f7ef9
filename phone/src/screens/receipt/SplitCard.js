import text from '../../i18n';
import EditableCard from './EditableCard';
import SplitLines from './SplitLines';

export default function SplitCard({ drive, onEdit }) {
  const { title, edit } = text.receipt.split;
  return (
    <EditableCard title={title} action={edit} onEdit={onEdit}>
      <SplitLines split={drive.split} />
    </EditableCard>
  );
}
