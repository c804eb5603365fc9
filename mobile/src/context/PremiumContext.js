import { graceEnd, isRunning, PLANS, statusAt } from '@mlm/books/account/plans';
import { dayOf, formatDay } from '@mlm/books/text/days';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { createBilling } from '../services/billing';
import { onTimePassing } from '../services/clock';
import { readCachedStatus } from '../services/premiumCache';
import { useFeedback } from './FeedbackContext';

const PremiumContext = createContext(null);

export const usePremium = () => useContext(PremiumContext);

const approvalPrompt = (plan) => ({
  title: `Start the ${PLANS[plan].label.toLowerCase()} plan?`,
  message: `It adds ${PLANS[plan].length} of Premium. No money is taken.`,
  confirmLabel: 'Start plan',
});

function describePlan({ premium, source, expiresAt }, ended) {
  if (!premium) return 'Free plan';
  const name = source === 'family' ? 'Premium from a family plan' : 'Premium';
  if (!ended) return `${name} until ${formatDay(dayOf(new Date(expiresAt)))}`;
  return `${name} has ended, and keeps working until ${formatDay(dayOf(graceEnd(expiresAt)))}`;
}

export function PremiumProvider({ user, children }) {
  const { ask } = useFeedback();
  const [billing] = useState(() => createBilling(user, (plan) => ask(approvalPrompt(plan))));
  const [known, setKnown] = useState(undefined);
  const [checkFailed, setCheckFailed] = useState(false);

  const accept = useCallback((status) => {
    setKnown(status);
    setCheckFailed(false);
    return status;
  }, []);

  const check = useCallback(
    () => billing.getStatus().then(accept, () => setCheckFailed(true)),
    [billing, accept],
  );

  // The cached status serves until Billing answers, and for as long as it does not.
  useEffect(() => {
    readCachedStatus(user.id)
      .catch(() => null)
      .then((cached) => {
        setKnown(cached);
        return check();
      });
  }, [user.id, check]);

  // A plan runs, has its grace and lapses while the app is open too.
  const status = useSyncExternalStore(onTimePassing, () => statusAt(known, new Date()));
  const ended = useSyncExternalStore(
    onTimePassing,
    () => Boolean(known?.premium) && !isRunning(known.expiresAt, new Date()),
  );
  useEffect(() => {
    if (ended) check();
  }, [ended, status.premium, check]);

  const value = useMemo(
    () => ({
      ...status,
      ended,
      title: describePlan(status, ended),
      checkFailed,
      check,
      restore: () => billing.restore().then(accept),
      manageFamily: (emails) => billing.manageFamily(emails),
      purchase: async (plan) => {
        const { outcome, status } = await billing.purchase(plan);
        if (outcome === 'success') accept(status);
        return outcome;
      },
    }),
    [status, ended, checkFailed, check, accept, billing],
  );

  return <PremiumContext value={value}>{children}</PremiumContext>;
}
