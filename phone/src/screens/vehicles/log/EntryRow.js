import Badge from '../../../components/Badge';
import Row from '../../../components/Row';
import Tile from '../../../components/Tile';
import Words from '../../../components/Words';
import text from '../../../i18n';
import { day } from '../../../i18n/format';

/** One of `logRows`. An entry that ends a span shows the span's figure and its working. */
export default function EntryRow({ entry, role, span, log, onPress }) {
  const words = text.logs[log.kind];
  return (
    <Tile onPress={onPress}>
      <Row spread wrap>
        <Words kind="strong">{day(entry.date)}</Words>
        <Row>
          {span?.doubt && <Badge {...text.logs.roles.doubt} />}
          {span ? (
            <Words kind="heading" plain>
              {words.figure(span.kmPerUnit)}
            </Words>
          ) : (
            <Badge {...text.logs.roles[role]} />
          )}
        </Row>
      </Row>
      <Words kind="small">{words.facts(entry)}</Words>
      {span && (
        <Words kind="small" tone="quiet">
          {words.working(span, log.share)}
        </Words>
      )}
    </Tile>
  );
}
