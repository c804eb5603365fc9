import TextField from './TextField';

// It grows with its text, and leaves the scrolling to the form.
export default function NoteField({ name = 'note', label = 'Note' }) {
  return <TextField name={name} label={label} multiline scrollEnabled={false} />;
}
