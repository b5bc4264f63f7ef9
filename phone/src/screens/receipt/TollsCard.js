import TollLines from '../../components/tolls/TollLines';
import Words from '../../components/Words';
import text from '../../i18n';
import EditableCard from './EditableCard';

export default function TollsCard({ drive: { crossings }, onEdit }) {
  const { edit, none } = text.receipt.tolls;
  return (
    <EditableCard title={text.common.tolls} action={edit} onEdit={onEdit}>
      {crossings.length > 0 ? (
        <TollLines crossings={crossings} />
      ) : (
        <Words tone="quiet">{none}</Words>
      )}
    </EditableCard>
  );
}
