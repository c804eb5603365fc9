import Band from '../../components/Band';
import EmptyState from '../../components/EmptyState';

const OTHER_TAB = {
  title: 'Open in another tab',
  message:
    'Your books can be open in one tab at a time. Close the other tab, and this one carries on.',
};

// Shown while this window may not touch the books. `reason` is given if it never can.
export default function NoAccessScreen({ reason }) {
  return (
    <>
      <Band title="MLM Finance Tracker" />
      <EmptyState
        icon="tab"
        {...(reason ? { title: 'Your books cannot be kept here', message: reason } : OTHER_TAB)}
      />
    </>
  );
}
