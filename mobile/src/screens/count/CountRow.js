import * as parts from '@mlm/books/records/schemaParts';
import { formatNumber } from '@mlm/books/text/format';
import { memo, useSyncExternalStore } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Hint from '../../components/Hint';
import Notice from '../../components/Notice';
import Tappable from '../../components/Tappable';
import { whole } from '../../forms/formValues';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import { NEXT_KEY, SELECT_ON_FOCUS } from '../../services/keyboard';
import { layouts } from '../../theme/layouts';
import { paint } from '../../theme/paint';
import { radius, space, textStyles, TOUCH } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import { isOutdated } from './countDraft';

// A gain keeps the cost that it was saved with, unless she corrects it here.
function GainCost({ product, savedCost, typed }) {
  const format = useAmountFormat();
  const { id, name, defaultCost } = product;
  const cost = useSyncExternalStore(typed.subscribe, () =>
    typed.isRecosted(id) ? defaultCost : savedCost,
  );
  return (
    <>
      <Hint variant="caption">{`The gain is valued at ${format(cost)} each.`}</Hint>
      {cost !== defaultCost && (
        <ActionButton
          label={`Value ${name} at ${format(defaultCost)}`}
          onPress={() => typed.recost(id)}
        />
      )}
    </>
  );
}

function Recount({ product: { id, name }, date, typed }) {
  const books = useBooks();
  const typedAt = useSyncExternalStore(typed.subscribe, () => typed.typedAt[id]);
  if (!isOutdated(books, id, typedAt, date)) return null;
  const text = typed.get(id);
  return (
    <>
      <Notice tone="warn" message="It has moved since you typed this. Count it again." />
      <ActionButton
        label={`It is still ${text}`}
        spoken={`It is still ${text}: ${name}`}
        onPress={() => typed.set(id, text)}
      />
    </>
  );
}

// One product: what the books expect, which a tap accepts, the number counted and the difference.
function CountRow({ product, date, expected, savedCost, typed, inputs, onNext }) {
  const palette = usePalette();
  const { id, name, sku } = product;
  const text = useSyncExternalStore(typed.subscribe, () => typed.get(id));
  const counted = whole.fromText(text);
  const error =
    counted === undefined ? undefined : parts.count.safeParse(counted).error?.issues[0].message;
  const difference = error || counted === undefined ? undefined : counted - expected;
  const accepted = Math.max(expected, 0);

  return (
    <View
      style={[
        styles.card,
        paint('backgroundColor', palette.card),
        paint('borderColor', palette.border),
      ]}
    >
      <View style={layouts.subjectAndControls}>
        <View style={styles.names}>
          <AppText variant="title">{name}</AppText>
          {sku ? <Hint variant="caption">{sku}</Hint> : null}
          {difference !== undefined && (
            <AppText variant="control" tone={difference === 0 ? 'good' : 'warn'}>
              {difference === 0
                ? 'As expected'
                : `Difference ${formatNumber(difference, { signed: true })}`}
            </AppText>
          )}
        </View>
        <Tappable
          label={`Expected ${formatNumber(expected)} ${name}: accept`}
          tabIndex={-1}
          onPress={() => typed.set(id, String(accepted))}
          style={[styles.expected, paint('backgroundColor', palette.panel)]}
        >
          <AppText variant="tiny" tone="muted">
            Expected
          </AppText>
          <AppText variant="title" tone="accent">
            {formatNumber(expected)}
          </AppText>
        </Tappable>
        <TextInput
          ref={(input) => {
            inputs.set(id, input);
            return () => inputs.delete(id);
          }}
          aria-label={`Counted: ${name}`}
          aria-invalid={Boolean(error)}
          placeholder="Count"
          placeholderTextColor={palette.muted}
          inputMode="numeric"
          {...SELECT_ON_FOCUS}
          {...NEXT_KEY}
          value={text}
          onChangeText={(next) => typed.set(id, next)}
          onSubmitEditing={() => onNext(id)}
          style={[
            styles.input,
            paint('backgroundColor', palette.field),
            paint('borderColor', error ? palette.bad : palette.outline),
            paint('color', palette.text),
          ]}
        />
      </View>
      <Notice message={error} />
      <Recount product={product} date={date} typed={typed} />
      {difference > 0 && savedCost !== undefined && (
        <GainCost product={product} savedCost={savedCost} typed={typed} />
      )}
    </View>
  );
}

export default memo(CountRow);

const styles = StyleSheet.create({
  card: { gap: space.tiny, padding: space.gap, borderRadius: radius.card, borderWidth: 1 },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  expected: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.small,
    borderRadius: radius.control,
  },
  input: {
    ...textStyles.body,
    lineHeight: undefined,
    width: 72,
    minHeight: TOUCH,
    padding: 0,
    borderWidth: 1,
    borderRadius: radius.control,
    textAlign: 'center',
  },
});
