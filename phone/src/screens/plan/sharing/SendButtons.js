import Button from '../../../components/Button';
import text from '../../../i18n';
import { copyText, linkTo } from '../../../services/planLinks';
import { HAS_SHARE_SHEET, shareText } from '../../../services/shareSheet';
import { showDone } from '../../../services/toasts';
import { countUse } from '../../../services/usage';

const words = text.plan.share;

async function copy(copied) {
  await copyText(copied);
  countUse('plan_shared');
  showDone(words.copied);
}

export default function SendButtons({ plan, message, onSent }) {
  const whole = () => `${message}\n${linkTo(plan)}`.trim();

  async function share() {
    if (!(await shareText(whole()))) return;
    countUse('plan_shared');
    onSent();
  }

  return (
    <>
      {HAS_SHARE_SHEET ? (
        <Button kind="main" icon="share" title={words.send} onPress={share} />
      ) : (
        <Button
          kind="main"
          icon="copy"
          title={words.copyAll}
          onPress={() => copy(whole()).then(onSent)}
        />
      )}
      <Button icon="copy" title={words.copyLink} onPress={() => copy(linkTo(plan))} />
    </>
  );
}
