import TextField from './TextField';

export default function NoteField({ name = 'note', label = 'Note' }) {
  return <TextField name={name} label={label} multiline numberOfLines={2} />;
}
