import { likelyMerges } from '@fueltoll/core';
import { useMemo } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import text from '../../i18n';
import { keepApart } from '../../stores/mending';
import { useSettings } from '../../stores/settings';

/** One suggestion at a time, the latest first, so that the list stays in view. */
export default function LikelyMerge({ drives, onMerge }) {
  const { keptApart } = useSettings();
  const parts = useMemo(() => likelyMerges(drives, keptApart).at(-1), [drives, keptApart]);
  if (!parts) return null;
  const { title, message, review, decline } = text.trips.likely;
  return (
    <Notice title={title(parts)} message={message(parts)}>
      <Row wrap>
        <Button grow title={review} onPress={() => onMerge(parts)} />
        <Button grow title={decline} onPress={() => keepApart(parts)} />
      </Row>
    </Notice>
  );
}
