import { encodePlanLink, tripTitle } from '@fueltoll/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ListCard from '../../../components/ListCard';
import OpenInApp from '../../../components/OpenInApp';
import Page from '../../../components/Page';
import usePlanEditor from '../../../hooks/usePlanEditor';
import text from '../../../i18n';
import { showDone } from '../../../services/toasts';
import { holdUntilSignIn } from '../../../stores/pendingPlan';
import { planToSave } from '../../../stores/plans';
import { useSession } from '../../../stores/session';
import SourcesLink from '../../sources/SourcesLink';
import CostInputs from '../inputs/CostInputs';
import Outcome from '../results/Outcome';
import RouteChoices from '../results/RouteChoices';

const words = text.plan.shared;

export default function SharedTrip({ trip }) {
  const navigation = useNavigation();
  const signedIn = useSession(({ status }) => status === 'signedIn');
  const [draft, setDraft] = useState({ id: null, edits: trip });
  const editor = usePlanEditor(draft, setDraft);
  const title = tripTitle(trip);

  async function save() {
    const { id } = await editor.save();
    navigation.replace('SavedPlan', { id });
    showDone(text.plan.done.saved(title));
  }

  async function signInFirst() {
    await holdUntilSignIn(planToSave(editor.plan, editor.estimate));
    navigation.push('SignIn');
  }

  const main = signedIn
    ? { title: words.save, onPress: save }
    : { title: words.signIn, onPress: signInFirst };
  return (
    <Page
      banner={
        <Banner
          back={signedIn}
          emoji="🧭"
          pill={words.pill}
          title={title}
          message={text.plan.party(editor.plan)}
        />
      }
      footer={<Button kind="main" icon="bookmark" {...main} />}
    >
      <Outcome leadWithShare editor={editor} />
      <CostInputs editor={editor} />
      <OpenInApp path={`p/${encodePlanLink(trip)}`} />
      <RouteChoices editor={editor} />
      <ListCard>
        <SourcesLink />
      </ListCard>
    </Page>
  );
}
