import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRecord } from '../hooks/useBooks';

// Stands in for a page whose subject has been deleted, and steps back once it is in view.
export function Gone() {
  const navigation = useNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) navigation.goBack();
  }, [focused, navigation]);
  return null;
}

// Makes a screen of a component that shows the record named by the route.
export function recordPage(type, Page) {
  return function RecordPage() {
    const record = useRecord(type, useRoute().params.id);
    return record ? <Page record={record} /> : <Gone />;
  };
}
