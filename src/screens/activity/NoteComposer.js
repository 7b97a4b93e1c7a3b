import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { IconButton, Notice, Row, useAppTheme } from '../../components';
import { fonts, sizes, spacing, typography } from '../../constants/theme';
import { parentNoteTextSchema } from '../../data/sharingSchemas';
import { useCreateParentNote } from '../../hooks/useLogEntries';
import { useNoteDraft } from '../../hooks/useNoteDrafts';

const BAR_PADDING = 6;

/** The text is cleared only after the server has stored the note. */
export function NoteComposer({ session }) {
  const { colors, shadow, dark } = useAppTheme();
  const draft = useNoteDraft(session.id);
  const creation = useCreateParentNote(session.id);
  const [text, setText] = useState(draft.initialValue ?? '');
  const [errorMessage, setErrorMessage] = useState(null);
  const label = `Send ${session.sitterName || 'your sitter'} a note`;

  function changeText(nextText) {
    setText(nextText);
    setErrorMessage(null);
    return nextText ? draft.saveDraft(nextText) : draft.discardDraft();
  }

  async function sendNote() {
    const { data: noteText, error: validationError } = parentNoteTextSchema.safeParse(text);
    setErrorMessage(validationError?.issues[0].message);
    if (validationError) {
      return;
    }
    try {
      await creation.mutateAsync(noteText);
      changeText('');
    } catch (error) {
      setErrorMessage(`Not sent. ${error.fields.text ?? error.message}`);
    }
  }

  return (
    <>
      <Row style={[styles.bar, { backgroundColor: colors.surface, boxShadow: shadow }]}>
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          value={text}
          onChangeText={(nextText) => !creation.isPending && changeText(nextText)}
          enterKeyHint="send"
          onSubmitEditing={sendNote}
          style={[styles.input, { color: colors.text }]}
        />
        <IconButton
          variant="primary"
          icon="arrow-upward"
          aria-label="Send note"
          isDisabled={creation.isPending}
          onPress={sendNote}
        />
      </Row>
      {errorMessage ? <Notice tone="alert" icon="error" message={errorMessage} isAlert /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { padding: BAR_PADDING, borderRadius: sizes.touchTarget / 2 + BAR_PADDING },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
});
