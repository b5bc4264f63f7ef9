import { clashingEntry, vouchFor } from '@fueltoll/core';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import text from '../../../i18n';
import { saveEntries } from '../../../stores/logs';

/** The latest clash and the latest doubtful span. Settling one brings up the one before it. */
export default function LogQueries({ log, onEdit }) {
  const words = text.logs[log.kind];
  const { answers, clashing } = text.logs;
  const clash = log.clashes.at(-1);
  const span = log.spans.findLast(({ doubt }) => doubt);
  return (
    <>
      {clash && (
        <Notice tone="error" {...clashing(clash, clashingEntry(log.sound, clash))}>
          <Button title={answers.edit} onPress={() => onEdit(clash)} />
        </Notice>
      )}
      {span && (
        <Notice tone="caution" title={words.query(span)} message={words.doubt(span, log.usual)}>
          <Row wrap>
            <Button grow title={answers.edit} onPress={() => onEdit(span.to)} />
            {span.doubt === 'high' && (
              <Button
                grow
                title={answers.missed}
                onPress={() => saveEntries([{ ...span.to, missedBefore: true }])}
              />
            )}
            <Button
              grow
              title={answers.right}
              onPress={() => saveEntries([vouchFor(span.to, span)])}
            />
          </Row>
        </Notice>
      )}
    </>
  );
}
