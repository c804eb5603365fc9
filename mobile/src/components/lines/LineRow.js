import { formatAmount } from '@mlm/books/text/format';
import { memo } from 'react';
import { get, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { amount, previewOf, whole } from '../../forms/formValues';
import { useCurrency } from '../../hooks/useBooks';
import { space } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import AppText from '../AppText';
import AmountField from '../form/AmountField';
import StepperRow from '../form/StepperRow';
import IconAction from '../IconAction';
import StockChange from './StockChange';

const LONG_NAME = 40;

function LineTotal({ path, price, productName }) {
  const currency = useCurrency();
  const [qty, each] = useWatch({ name: [`${path}.qty`, `${path}.${price}`] });
  const line = previewOf({ qty: whole, each: amount }, { qty, each }, currency);
  const total = formatAmount(line.qty * line.each, currency);
  return (
    <AppText variant="strong" aria-label={`Total of ${productName}: ${total}`} role="group">
      {total}
    </AppText>
  );
}

function LineRow({ list, index, productId, productName, prices, pricesShown, onRemove }) {
  const palette = usePalette();
  const path = `${list}.${index}`;
  const errors = get(useFormState({ name: path }).errors, path);
  const showPrices =
    (pricesShown && prices.length > 0) || prices.some(({ name }) => errors?.[name]);
  const remove = { label: `Remove ${productName}`, onPress: () => onRemove(index) };
  return (
    <View style={[styles.line, { borderColor: palette.border }]}>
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
            <View style={styles.total}>
              <LineTotal path={path} price={prices[0].name} productName={productName} />
            </View>
          )}
          <View style={styles.remove}>
            <IconAction icon="trash-can-outline" tone="muted" {...remove} />
          </View>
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
  remove: { paddingTop: space.small + 2 },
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
