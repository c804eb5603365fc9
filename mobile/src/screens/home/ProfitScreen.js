import { NAMED_PERIODS } from '@mlm/books/money/periods';
import { recordCount } from '@mlm/books/records/books';
import { formatPeriod } from '@mlm/books/text/days';
import { formatCount } from '@mlm/books/text/format';
import { overdueLoans } from '@mlm/books/trades/loans';
import { useMemo, useState } from 'react';
import { Portal } from 'react-native-paper';
import LinkRow from '../../components/LinkRow';
import Pills from '../../components/Pills';
import Scroll from '../../components/Scroll';
import TabScreen from '../../components/TabScreen';
import { usePremium } from '../../context/PremiumContext';
import { useSnapshot } from '../../hooks/useBooks';
import { useDrawn } from '../../hooks/useDrawn';
import { useToday } from '../../hooks/useToday';
import { useUpgradePrompt } from '../../hooks/useUpgradePrompt';
import CustomPeriodSheet from './CustomPeriodSheet';
import FirstSteps from './FirstSteps';
import NetChart from './NetChart';
import ProfitTiles from './ProfitTiles';

const PERIOD_LABELS = {
  ...Object.fromEntries(Object.entries(NAMED_PERIODS).map(([name, { label }]) => [name, label])),
  custom: 'Custom',
};

const ChartAfterTotals = (props) => useDrawn() && <NetChart {...props} />;

export default function ProfitScreen({ navigation }) {
  const { books, needRoom } = useSnapshot();
  const today = useToday();
  const { premium } = usePremium();
  const offerUpgrade = useUpgradePrompt();
  const [{ name, custom }, setChoice] = useState({ name: 'thisMonth' });
  const [choosingDays, setChoosingDays] = useState(false);
  const period = useMemo(
    () => (name === 'custom' ? custom : NAMED_PERIODS[name].on(today)),
    [name, custom, today],
  );
  const overdue = overdueLoans(books, today).length;
  const isEmpty = recordCount(books) === 0;

  return (
    <TabScreen title="Profit & Loss" subtitle={formatPeriod(period)}>
      <Scroll>
        {needRoom && (
          <LinkRow
            icon="alert"
            iconTone="warn"
            title="Free some space on this device"
            detail="This version needs room to update your books. Until then you can read them and back them up, but not save."
            onPress={() => navigation.navigate('Backup')}
          />
        )}
        <Pills
          spread
          label="Period"
          options={PERIOD_LABELS}
          value={name}
          onChange={(next) =>
            next === 'custom' ? setChoosingDays(true) : setChoice({ name: next, custom })
          }
        />
        {isEmpty && <FirstSteps />}
        <ProfitTiles
          period={period}
          onOpen={(figure) => navigation.navigate('Figure', { figure, ...period })}
        />
        <LinkRow
          icon="file-document-outline"
          title="Statement"
          detail="Profit that counts your stock at cost"
          onPress={() => navigation.navigate('Statement', period)}
        />
        {overdue > 0 && (
          <LinkRow
            icon="alert-circle"
            iconTone="bad"
            title={`${formatCount(overdue, 'loan is', 'loans are')} overdue`}
            onPress={() =>
              navigation.navigate('Inventory', {
                screen: 'Stock',
                params: { pane: 'trades', filter: 'overdue', fresh: true },
                pop: true,
              })
            }
          />
        )}
        {premium ? (
          <>
            <ChartAfterTotals period={period} />
            <LinkRow
              icon="compare-horizontal"
              title="Compare periods"
              onPress={() => navigation.navigate('Comparison', period)}
            />
          </>
        ) : (
          <LinkRow
            icon="lock-outline"
            title="Net by month and comparison"
            detail="With Premium"
            onPress={() =>
              offerUpgrade('The monthly chart and period comparison come with Premium.')
            }
          />
        )}
      </Scroll>
      {choosingDays && (
        <Portal>
          <CustomPeriodSheet
            period={custom ?? period}
            onChoose={(days) => setChoice({ name: 'custom', custom: days })}
            onClose={() => setChoosingDays(false)}
          />
        </Portal>
      )}
    </TabScreen>
  );
}
