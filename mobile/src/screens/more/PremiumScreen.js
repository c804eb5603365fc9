import { PLANS } from '@mlm/books/account/plans';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ButtonRow from '../../components/ButtonRow';
import Glyph from '../../components/Glyph';
import Hint from '../../components/Hint';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import { usePremium } from '../../context/PremiumContext';
import { iconSize, space } from '../../theme/sizes';
import FamilyPanel from './FamilyPanel';

const BENEFITS = [
  'More than 25 customers and 50 trips',
  'The monthly net chart',
  'Comparison between periods',
  'CSV export of any list',
  'Sharing with up to six family members',
];

const RESULTS = {
  success: { tone: 'good', message: 'Premium is on.' },
  cancelled: { tone: 'accent', message: 'Purchase cancelled. Nothing has changed.' },
  restored: { tone: 'good', message: 'Your plan has been restored.' },
  nothing: { tone: 'accent', message: 'No current purchase was found on this device.' },
  failed: { message: 'That did not go through. Your plan is as it was.' },
  unchecked: { message: 'Your plan could not be checked, so the last known one applies.' },
};

// Good news holds only as long as the plan does.
const stillHolds = (outcome, { premium, ended }) =>
  ({ success: premium && !ended, restored: premium })[outcome] ?? true;

export default function PremiumScreen() {
  const plan = usePremium();
  const [last, setLast] = useState(null);
  const [busy, setBusy] = useState(false);

  async function run(action) {
    setBusy(true);
    const outcome = await action().catch(() => 'failed');
    setLast({ outcome, retry: outcome === 'failed' && (() => run(action)) });
    setBusy(false);
  }

  const restore = async () => ((await plan.restore()).premium ? 'restored' : 'nothing');
  const stillTrue = last && stillHolds(last.outcome, plan) ? last : null;
  const { outcome, retry } =
    stillTrue ?? (plan.checkFailed ? { outcome: 'unchecked', retry: plan.check } : {});

  return (
    <Screen title="Premium">
      <Scroll>
        <Panel tinted title={plan.title}>
          <Hint>Premium gives you:</Hint>
          {BENEFITS.map((benefit) => (
            <View key={benefit} style={styles.benefit}>
              <Glyph name="check" tone="accent" size={iconSize.small} />
              <AppText variant="small" style={styles.text}>
                {benefit}
              </AppText>
            </View>
          ))}
        </Panel>
        <Panel title="Plans">
          <Hint>
            This version takes no money. A plan runs a month or a year, and is renewed by choosing
            it again.
          </Hint>
          <ButtonRow
            buttons={Object.entries(PLANS).map(([name, { label }]) => ({
              label,
              kind: 'primary',
              disabled: busy,
              onPress: () => run(() => plan.purchase(name)),
            }))}
          />
          <Notice {...RESULTS[outcome]} />
          {retry ? <ActionButton label="Try again" disabled={busy} onPress={retry} /> : null}
          <ActionButton
            kind="text"
            label="Restore purchase"
            disabled={busy}
            onPress={() => run(restore)}
          />
        </Panel>
        {plan.source === 'own' && <FamilyPanel />}
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', gap: space.small },
  text: { flex: 1 },
});
