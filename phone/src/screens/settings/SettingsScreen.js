import { CONSENTS } from '@fueltoll/core';
import ListCard from '../../components/ListCard';
import Page from '../../components/Page';
import ToggleRow from '../../components/ToggleRow';
import text from '../../i18n';
import { setSetting, useSettings } from '../../stores/settings';
import ShortcutsCard from '../drive/ShortcutsCard';
import DigestToggle from '../reports/DigestToggle';
import SourcesLink from '../sources/SourcesLink';
import AccountCard from './AccountCard';
import PricesCard from './PricesCard';

export default function SettingsScreen() {
  const settings = useSettings();
  return (
    <Page title={text.common.tabs.Settings}>
      <PricesCard />
      <ListCard>
        <DigestToggle />
        {CONSENTS.map((name) => (
          <ToggleRow
            key={name}
            {...text.settings.consents[name]}
            value={settings[name]}
            onChange={(on) => setSetting(name, on)}
          />
        ))}
      </ListCard>
      <ShortcutsCard />
      <ListCard>
        <SourcesLink />
      </ListCard>
      <AccountCard />
    </Page>
  );
}
