import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { useNewerProfile } from '../../../hooks/useProfiles';
import text from '../../../i18n';

export default function NewerProfile({ adopted, onAdopt }) {
  const newer = useNewerProfile(adopted);
  if (!newer) return null;
  return (
    <Notice {...text.profiles.newer(newer, adopted)}>
      <Button title={text.profiles.update} onPress={() => onAdopt(newer)} />
    </Notice>
  );
}
