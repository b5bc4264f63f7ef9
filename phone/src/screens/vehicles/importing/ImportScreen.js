import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Notice from '../../../components/Notice';
import Page from '../../../components/Page';
import useGoBack from '../../../hooks/useGoBack';
import useLogImport from '../../../hooks/useLogImport';
import text from '../../../i18n';
import { showDone } from '../../../services/toasts';
import { saveEntries } from '../../../stores/logs';
import ImportPreview from './ImportPreview';

export default function ImportScreen({ vehicle, kind }) {
  const words = text.logs.import;
  const goBack = useGoBack();
  const { preview, pick, answer } = useLogImport(vehicle, kind);
  const { added = [], problems = [], replaced, replacements } = preview ?? {};
  const refusal = problems.find(({ row }) => row === null);

  async function save() {
    await saveEntries([...added, ...replacements]);
    showDone(words.done(added.length), { undo: () => saveEntries(replaced, { deleting: added }) });
    goBack();
  }

  const footer =
    added.length > 0 ? (
      <Button kind="main" title={words.confirm(added.length)} onPress={save} />
    ) : (
      <Button kind="main" title={preview ? words.chooseAnother : words.choose} onPress={pick} />
    );
  return (
    <Page title={words.title} footer={footer}>
      {refusal && (
        <Notice tone="error" title={words.unread(preview.fileName)} message={refusal.message} />
      )}
      {preview && !refusal ? (
        <ImportPreview preview={preview} onAnswer={answer} />
      ) : (
        <EmptyState emoji="📄" {...words.intro(vehicle.name)} />
      )}
      {added.length > 0 && <Button title={words.chooseAnother} onPress={pick} />}
    </Page>
  );
}
