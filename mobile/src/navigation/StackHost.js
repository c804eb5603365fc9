import { Fragment, useState } from 'react';
import CrashBoundary from '../components/CrashBoundary';
import EmptyState from '../components/EmptyState';
import ModalHost from '../components/ModalHost';
import Screen from '../components/Screen';
import { ScreenBooks } from '../context/BooksContext';
import { useBooks } from '../hooks/useBooks';
import { Stack } from './Stack';

const NO_HEADER = { headerShown: false };

// An address can name anything, so it is checked once, before its screen is drawn.
function IfThere({ isThere, route, children }) {
  const books = useBooks();
  const [found] = useState(() => isThere(books, route.params ?? {}, route.name));
  if (found) return children;
  return (
    <Screen title="Not found">
      <EmptyState
        icon="magnify"
        title="This is not in your books"
        message="It may have been deleted, or the address may be wrong."
      />
    </Screen>
  );
}

// A stack of `children`, then of `routes`. Each screen has its own portal host, so that a sheet
// stays behind when another screen opens above it. A stack `inTab` uses that of the tabs, so that
// its sheets cover the tab bar.
export default function StackHost({ routes = {}, inTab, children }) {
  const Host = inTab ? Fragment : ModalHost;
  function screenLayout({ navigation, route, children: screen }) {
    const isThere = routes[route.name]?.isThere;
    const isFirst = navigation.getState().routes[0].key === route.key;
    return (
      <CrashBoundary onLeave={isFirst ? undefined : navigation.goBack}>
        <ScreenBooks>
          <Host>
            {isThere ? (
              <IfThere isThere={isThere} route={route}>
                {screen}
              </IfThere>
            ) : (
              screen
            )}
          </Host>
        </ScreenBooks>
      </CrashBoundary>
    );
  }
  return (
    <Stack.Navigator screenOptions={NO_HEADER} screenLayout={screenLayout}>
      {children}
      {Object.entries(routes).map(([name, { screen }]) => (
        <Stack.Screen key={name} name={name} getComponent={screen} />
      ))}
    </Stack.Navigator>
  );
}
