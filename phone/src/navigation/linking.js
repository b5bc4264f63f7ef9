import { APP_LINK_PREFIX } from '../constants/links';
import { SERVER_URL } from '../constants/server';
import { SCREENS, TABS } from './subjects';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linkingFrom = (initialRouteName) => ({
  prefixes: [APP_LINK_PREFIX, SERVER_URL],
  config: { initialRouteName, screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) } },
});
