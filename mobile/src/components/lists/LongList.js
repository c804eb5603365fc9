import { FlatList } from 'react-native';

// A list that may grow without limit: only the rows near the screen exist.
export default function LongList(props) {
  return (
    <FlatList
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...props}
    />
  );
}
