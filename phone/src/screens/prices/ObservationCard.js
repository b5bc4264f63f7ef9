import Card from '../../components/Card';
import FigureLine from '../../components/FigureLine';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Words from '../../components/Words';
import text from '../../i18n';

export default function ObservationCard({ observation }) {
  const { place, range, week, common } = text.prices;
  return (
    <Card>
      <Stack gap="xs">
        <FigureLine strong name={place(observation)} figure={range(observation)} />
        <Row spread wrap>
          <Words kind="small" tone="quiet">
            {week(observation)}
          </Words>
          <Words kind="small" tone={observation.common == null ? 'quiet' : 'text'}>
            {common(observation)}
          </Words>
        </Row>
      </Stack>
    </Card>
  );
}
