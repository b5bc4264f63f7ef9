import Button from '../../../components/Button';
import Row from '../../../components/Row';
import Words from '../../../components/Words';
import text from '../../../i18n';
import { time } from '../../../i18n/format';

const { zoomIn, zoomOut } = text.mending.timeline;

export default function Scale({ view, closer, onZoom, onShowAll }) {
  return (
    <Row spread>
      <Words kind="small" tone="quiet">
        {time(view.from)}
      </Words>
      <Row>
        <Button kind="link" title={zoomIn} disabled={!closer} onPress={() => onZoom(closer)} />
        {onShowAll && <Button kind="link" title={zoomOut} onPress={onShowAll} />}
      </Row>
      <Words kind="small" tone="quiet">
        {time(view.to)}
      </Words>
    </Row>
  );
}
