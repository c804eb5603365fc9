import LinkGroup from '../../components/LinkGroup';
import LinkRow from '../../components/LinkRow';
import Panel from '../../components/Panel';
import Scroll from '../../components/Scroll';
import TabScreen from '../../components/TabScreen';
import { usePremium } from '../../context/PremiumContext';
import { useSession } from '../../context/SessionContext';
import AccountLinks from '../account/AccountLinks';

export default function MoreScreen({ navigation }) {
  const { user } = useSession();
  const plan = usePremium();
  const to = (route) => () => navigation.navigate(route);
  return (
    <TabScreen title="More" subtitle="Settings, backups and your account">
      <Scroll>
        <Panel tinted title={user.email} subtitle={plan.title} />
        <LinkGroup title="Your books">
          <LinkRow
            icon="backup-restore"
            title="Backup and restore"
            detail="Your books exist only on this device"
            onPress={to('Backup')}
          />
          <LinkRow
            icon="file-delimited-outline"
            title="CSV export"
            detail={!plan.premium && 'With Premium'}
            onPress={to('Export')}
          />
          <LinkRow icon="cog-outline" title="Settings" onPress={to('Settings')} />
        </LinkGroup>
        <LinkGroup title="Account">
          <LinkRow icon="star-outline" title="Premium" onPress={to('Premium')} />
          <AccountLinks />
        </LinkGroup>
      </Scroll>
    </TabScreen>
  );
}
