import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Loading from '../../../components/Loading';
import Notice from '../../../components/Notice';
import RegionPrompt from '../../../components/prices/RegionPrompt';
import text from '../../../i18n';
import PlanTotal from './PlanTotal';

/** The total, or why there is none yet. */
export default function Outcome({ editor, leadWithShare }) {
  const { hasEnds, chosen, rates, priced, error, retry, retrying } = editor.estimate;
  if (!hasEnds) return <EmptyState emoji="🧭" {...text.plan.empty} />;
  if (chosen) {
    return (
      <>
        {!priced && <RegionPrompt rates={rates} />}
        <PlanTotal editor={editor} leadWithShare={leadWithShare} />
      </>
    );
  }
  if (!error) return <Loading message={text.plan.routing} />;
  const notice = error.unreachable
    ? { tone: 'caution', ...text.plan.offline }
    : { tone: 'error', title: text.plan.noRoute, message: error.message };
  return (
    <Notice {...notice}>
      <Button icon="refresh" title={text.common.retry} disabled={retrying} onPress={retry} />
    </Notice>
  );
}
