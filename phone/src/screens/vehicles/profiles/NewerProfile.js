import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import text from '../../../i18n';
import { useNewerProfile } from '../../../stores/profiles';

export default function NewerProfile({ adopted, onAdopt }) {
  const newer = useNewerProfile(adopted);
  if (!newer) return null;
  return (
    <Notice {...text.profiles.newer(newer, adopted)}>
      <Button title={text.profiles.update} onPress={() => onAdopt(newer)} />
    </Notice>
  );
}
