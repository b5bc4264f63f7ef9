import text from '../../i18n';
import Badge from '../Badge';
import FigureLine from '../FigureLine';
import Row from '../Row';
import Words from '../Words';

const TONES = { official: 'good', estimated: 'caution' };

export default function TollLine({ crossing }) {
  const { basis, fare, fareDate } = crossing;
  const why = basis === 'estimated' && text.tolls.why(crossing);
  return (
    <FigureLine
      name={text.tolls.trip(crossing)}
      detail={text.tolls.road(crossing)}
      figure={text.tolls.fare(fare)}
    >
      <Row wrap>
        <Badge title={text.tolls.bases[basis]} tone={TONES[basis]} />
        {fareDate ? (
          <Words kind="small" tone="quiet">
            {text.tolls.fareOf(fareDate)}
          </Words>
        ) : null}
      </Row>
      {why ? (
        <Words kind="small" tone="caution">
          {why}
        </Words>
      ) : null}
    </FigureLine>
  );
}
