import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Words from '../../components/Words';
import text from '../../i18n';

export default function ChangeLine({ change, children }) {
  const { kind, gist } = text.sync.describe(change);
  return (
    <Row>
      <Stack grow gap="none">
        <Words kind="strong">{kind}</Words>
        <Words kind="small" tone="quiet">
          {gist}
        </Words>
      </Stack>
      {children}
    </Row>
  );
}
