import { useController } from 'react-hook-form';
import TextBox from './TextBox';

export default function TextField({ name, ...box }) {
  return <TextBox controller={useController({ name })} {...box} />;
}
