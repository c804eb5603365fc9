import { StyleSheet, View } from 'react-native';
import Form from '../../forms/Form';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import IconAction from '../IconAction';
import Notice from '../Notice';

// A short list of texts that can be removed, under a one-field form (`children`) that adds one.
export default function NameListEditor({ editor, addLabel, names, onRemove, children }) {
  return (
    <Form editor={editor}>
      {children}
      <Notice message={editor.failure} />
      <ActionButton label={addLabel} icon="plus" onPress={editor.submit} />
      <View>
        {names.map((name) => (
          <View key={name} style={styles.row}>
            <AppText style={styles.name}>{name}</AppText>
            <IconAction
              icon="trash-can-outline"
              tone="muted"
              label={`Remove ${name}`}
              onPress={() => onRemove(name)}
            />
          </View>
        ))}
      </View>
    </Form>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, minWidth: 0 },
});
