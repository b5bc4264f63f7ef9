import Card from '../../../components/Card';
import ToggleRow from '../../../components/ToggleRow';
import TotalPanel from '../../../components/TotalPanel';
import text from '../../../i18n';
import { day } from '../../../i18n/format';
import ImportChoice from './ImportChoice';
import LongList from './LongList';

function describeEntry(entry) {
  const figure = entry.full ? null : text.logs.roles.partial.title;
  return { name: day(entry.date), detail: text.logs[entry.kind].facts(entry), figure };
}

const describeSkipped = ({ row, entry, message }) => ({
  name: entry ? day(entry.date) : text.logs.import.row(row),
  detail: message,
});

export default function ImportPreview({ preview, onAnswer }) {
  const words = text.logs.import;
  const { added, choices, keepPrices } = preview;
  const skipped = [...preview.problems, ...preview.skipped];
  return (
    <>
      <TotalPanel
        label={words.source(preview)}
        amount={words.added(added.length)}
        detail={words.outcome(preview)}
      />
      {choices.length + added.length > 0 && (
        <Card title={words.unsaid}>
          {choices.map((choice) => (
            <ImportChoice
              key={choice.name}
              {...choice}
              onChange={(value) => onAnswer(choice.name, value)}
            />
          ))}
          {added.length > 0 && (
            <ToggleRow
              {...words.keepPrices}
              value={keepPrices}
              onChange={(on) => onAnswer('keepPrices', on)}
            />
          )}
        </Card>
      )}
      <LongList title={words.skipped(skipped.length)} items={skipped} describe={describeSkipped} />
      <LongList title={words.toAdd} items={added.toReversed()} describe={describeEntry} />
    </>
  );
}
