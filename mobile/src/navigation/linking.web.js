import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import '../services/backButton';
import { COVER_ROUTES, TABS } from './routes';

const pathsOf = (routes) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

const tabPaths = ({ path, routes }) => ({
  path,
  initialRouteName: Object.keys(routes)[0],
  screens: pathsOf(routes),
});

// Each screen of the books has an address. Those before them have none, which keeps her email out
// of the browser's history.
export const LINKING = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: Object.fromEntries(
          Object.entries(TABS).map(([name, tab]) => [name, tabPaths(tab)]),
        ),
      },
      ...pathsOf(COVER_ROUTES),
    },
  },
  // The plain address names no screen, so starting there needs none of their patterns built.
  getStateFromPath: (path, config) => (path === '/' ? undefined : getStateFromPath(path, config)),
  getPathFromState: (state, config) =>
    state.routes[0].name === 'Tabs' ? getPathFromState(state, config) : '/',
};
