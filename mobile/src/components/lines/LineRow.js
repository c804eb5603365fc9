import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor } from '../../forms/Form';
import { usePreview } from '../../forms/useTypedForm';
import { useAmountFormat } from '../../hooks/useBooks';
import { paint } from '../../theme/paint';
import { space } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import AppText from '../AppText';
import AmountField from '../form/AmountField';
import StepperRow from '../form/StepperRow';
import IconAction from '../IconAction';
import StockChange from './StockChange';

const LONG_NAME = 40;

function LineTotal({ list, index, price, productName }) {
  const format = useAmountFormat();
  // The form drops a removed line a moment before its row goes.
  const totalOf = (line) => (line ? line.qty * line[price] : 0);
  const total = format(usePreview(useEditor(), (draft) => totalOf(draft[list][index])));
  return (
    <AppText
      variant="strong"
      aria-label={`Total of ${productName}: ${total}`}
      role="group"
      style={styles.total}
    >
      {total}
    </AppText>
  );
}

function LineRow({ list, index, productId, productName, prices, pricesShown, onRemove }) {
  const palette = usePalette();
  const path = `${list}.${index}`;
  const showPrices = pricesShown && prices.length > 0;
  const remove = { label: `Remove ${productName}`, onPress: () => onRemove(index) };
  return (
    <View style={[styles.line, paint('borderColor', palette.border)]}>
      <StepperRow
        long={productName.length > LONG_NAME}
        name={`${path}.qty`}
        label={`quantity of ${productName}`}
        remove={!showPrices && remove}
      >
        <AppText>{productName}</AppText>
        <StockChange productId={productId} />
      </StepperRow>
      {showPrices && (
        <View style={styles.pricing}>
          <View style={styles.prices}>
            {prices.map(({ name, label }) => (
              <AmountField
                key={name}
                name={`${path}.${name}`}
                label={label}
                spoken={`${label} of ${productName}`}
                style={styles.price}
              />
            ))}
          </View>
          {prices.length === 1 && (
            <LineTotal list={list} index={index} price={prices[0].name} productName={productName} />
          )}
          <IconAction icon="trash-can-outline" tone="muted" style={styles.remove} {...remove} />
        </View>
      )}
    </View>
  );
}

export default memo(LineRow);

const styles = StyleSheet.create({
  line: { gap: space.small, borderTopWidth: 1, paddingTop: space.gap },
  pricing: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.tiny },
  total: { paddingTop: space.large - 2, paddingLeft: space.small },
  remove: { alignSelf: 'flex-start', marginTop: space.small + 2 },
  prices: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 110,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.small,
  },
  price: { flexGrow: 1, flexBasis: 100 },
});
