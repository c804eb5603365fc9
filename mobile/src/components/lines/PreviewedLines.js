import { useStockPreview } from '../../forms/useStockPreview';
import LineEditor from './LineEditor';
import RemovedProducts from './RemovedProducts';

// A record's lines, each with what saving would do to on hand.
export default function PreviewedLines({ editor, prices }) {
  const { record, effects } = useStockPreview(editor);
  return (
    <>
      <LineEditor prices={prices} effects={effects} />
      <RemovedProducts effects={effects} lines={record.lines} />
    </>
  );
}
