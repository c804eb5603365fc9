import AppText from './AppText';

export default function Hint(props) {
  return <AppText variant="small" tone="muted" {...props} />;
}
