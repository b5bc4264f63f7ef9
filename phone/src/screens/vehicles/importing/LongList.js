import { useState } from 'react';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import FigureLine from '../../../components/FigureLine';
import text from '../../../i18n';

const SHOWN_AT_FIRST = 5;
const SHOWN_A_TAP = 50;

/** A card of the first few `items`, each as the FigureLine that `describe` gives, and more on request. */
export default function LongList({ title, items, describe }) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (items.length === 0) return null;
  return (
    <Card title={title}>
      {items.slice(0, shown).map((item, index) => (
        <FigureLine key={index} {...describe(item)} />
      ))}
      {items.length > shown && (
        <Button
          kind="link"
          title={text.logs.import.showMore}
          onPress={() => setShown(shown + SHOWN_A_TAP)}
        />
      )}
    </Card>
  );
}
