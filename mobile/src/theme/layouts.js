import { StyleSheet } from 'react-native';
import { space } from './sizes';

// Rows whose end moves to a line of its own rather than be clipped.
export const layouts = StyleSheet.create({
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.gap,
  },
  subjectAndControls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.small,
  },
});
