import Notice from '../../../components/Notice';
import text from '../../../i18n';

/** What the entry being typed will measure. A refusal is shown by the odometer instead. */
export default function EntryPreview({ preview, log }) {
  const words = text.logs[log.kind];
  if (!preview || preview.other) return null;
  const { outcome, span, usual } = preview;
  if (!span) return <Notice message={log.share > 0 ? words.outcomes[outcome] : words.unshared} />;
  return (
    <Notice
      tone={span.doubt ? 'caution' : 'good'}
      title={words.gives(span)}
      message={[words.working(span, log.share), span.doubt && words.doubt(span, usual)]
        .filter(Boolean)
        .join('\n')}
    />
  );
}
