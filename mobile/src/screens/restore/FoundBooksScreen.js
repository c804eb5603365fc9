import ActionButton from '../../components/ActionButton';
import Hint from '../../components/Hint';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import RestorePanels from './RestorePanels';

export default function FoundBooksScreen({ found, onDecline }) {
  return (
    <Screen root title="Books were found">
      <Scroll>
        <Hint>This account has no records here, but this device holds books under your email.</Hint>
        <RestorePanels found={found} />
        <ActionButton kind="text" label="Start with empty books" onPress={onDecline} />
        <Hint>If you do, what was found stays under More, in Backup and restore.</Hint>
      </Scroll>
    </Screen>
  );
}
