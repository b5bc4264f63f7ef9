import { useState } from 'react';
import TollLines from '../../components/tolls/TollLines';
import Words from '../../components/Words';
import text from '../../i18n';
import EditableCard from './EditableCard';
import TollsEditor from './TollsEditor';

const { edit, none } = text.receipt.tolls;

export default function TollsCard({ drive }) {
  const [editing, setEditing] = useState(false);
  const { crossings } = drive;
  return (
    <EditableCard
      title={text.common.tolls}
      action={editing ? text.common.done : edit}
      icon={editing ? 'check' : 'edit'}
      onEdit={() => setEditing(!editing)}
    >
      {crossings.length === 0 && <Words tone="quiet">{none}</Words>}
      {crossings.length > 0 && !editing && <TollLines crossings={crossings} />}
      {editing && <TollsEditor drive={drive} />}
    </EditableCard>
  );
}
