import { useStockPreview } from '../../forms/useStockPreview';
import Panel from '../Panel';
import LineEditor from './LineEditor';
import RemovedProducts from './RemovedProducts';

// The lines of an order or a sale, then `children` and its live totals on one card. Only this
// part of the form is drawn again at each keystroke.
export default function PricedLines({ editor, prices, renderTotals, children }) {
  const { record, effects } = useStockPreview(editor);
  return (
    <>
      <LineEditor prices={prices} effects={effects} />
      <RemovedProducts effects={effects} lines={record.lines} />
      <Panel tinted>
        {children}
        {renderTotals(record)}
      </Panel>
    </>
  );
}
