import { APP_LINK_PREFIX } from '../constants/links';
import text from '../i18n';
import Button from './Button';

const ON_A_PHONE = /Android|iPhone|iPad/.test(navigator.userAgent);

/** For a link that opened in a mail or chat app's own browser, which app links do not reach. */
export default function OpenInApp({ path }) {
  return (
    ON_A_PHONE && (
      <Button
        kind="link"
        icon="external"
        title={text.common.openInApp}
        onPress={() => window.location.assign(APP_LINK_PREFIX + path)}
      />
    )
  );
}
