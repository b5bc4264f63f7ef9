import { putBackCrossing } from '@fueltoll/core';
import { useState } from 'react';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import Words from '../../components/Words';
import text from '../../i18n';
import { newId } from '../../services/ids';
import { changeDrive } from '../../stores/receipts';
import CrossingActions from './CrossingActions';
import CrossingCard from './CrossingCard';
import CrossingSheet from './CrossingSheet';

const words = text.receipt.tolls;

export default function TollsSheet({ drive, onClose }) {
  const [edited, edit] = useState(null);
  return (
    <Sheet title={words.edit} onClose={onClose}>
      {drive.crossings.length === 0 && <Words tone="quiet">{words.none}</Words>}
      {drive.crossings.map((crossing) => (
        <CrossingCard key={crossing.id} crossing={crossing}>
          <CrossingActions drive={drive} crossing={crossing} onChange={() => edit(crossing)} />
        </CrossingCard>
      ))}
      <Button icon="plus" title={words.add} onPress={() => edit({ id: newId() })} />
      {drive.removedCrossings.length > 0 && <Words kind="heading">{words.removed}</Words>}
      {drive.removedCrossings.map((crossing) => (
        <CrossingCard key={crossing.id} crossing={crossing}>
          <Button
            icon="undo"
            title={words.putBack}
            onPress={() => changeDrive(drive, (latest) => putBackCrossing(latest, crossing.id))}
          />
        </CrossingCard>
      ))}
      <Button kind="main" title={text.common.done} onPress={onClose} />
      {edited && <CrossingSheet drive={drive} crossing={edited} onClose={() => edit(null)} />}
    </Sheet>
  );
}
