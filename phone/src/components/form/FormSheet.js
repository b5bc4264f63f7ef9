import text from '../../i18n';
import { askToDiscard } from '../../stores/questions';
import Button from '../Button';
import Sheet from '../Sheet';

/** A `useCheckedForm` in a sheet. It closes once `onSave` resolves, and asks before dropping what was typed. */
export default function FormSheet({
  title,
  form,
  saveTitle = text.common.save,
  onSave,
  onClose,
  children,
}) {
  const { isDirty } = form.formState;

  async function save(values) {
    await onSave(values);
    onClose();
  }

  return (
    <Sheet title={title} onClose={async () => (!isDirty || (await askToDiscard())) && onClose()}>
      {children}
      <Button kind="main" title={saveTitle} onPress={form.handleSubmit(save)} />
    </Sheet>
  );
}
