import ActionButton from '../../components/ActionButton';
import Hint from '../../components/Hint';
import LinkGroup from '../../components/LinkGroup';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import { useBooksQuery } from '../../hooks/useBooks';
import AccountLinks from '../account/AccountLinks';
import RestorePanels from './RestorePanels';
import { useFoundBooks } from './useFoundBooks';

export default function UnreadableScreen() {
  const { data, refetch } = useBooksQuery();
  return (
    <Screen root title="Your books could not be opened">
      <Scroll>
        <Panel>
          <Notice message={data.error?.message} />
          <Hint>
            Nothing has been deleted or written over. Close the app fully and open it again. If this
            comes back, restore your books below.
          </Hint>
          <ActionButton label="Try again" onPress={refetch} />
        </Panel>
        <RestorePanels found={useFoundBooks({ storeLost: true })} />
        <LinkGroup title="Account">
          <AccountLinks />
        </LinkGroup>
      </Scroll>
    </Screen>
  );
}
