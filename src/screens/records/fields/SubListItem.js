import { useState } from 'react';
import { get, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmDialog, PickerField, Row, Text, useAppTheme } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { isBlank } from '../../../utils/text';

/** One summary line that expands to `children`, the item's inputs. */
export function SubListItem({ form, path, descriptor, onRemove, children }) {
  const { colors } = useAppTheme();
  const { errors } = useFormState({ control: form.control, name: path });
  const parsedItem = descriptor.formSchema.safeParse(form.getValues(path));
  const [isExpanded, setIsExpanded] = useState(!parsedItem.success);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  // A server refusal can name a field of a collapsed item.
  if (!isExpanded && get(errors, path)) {
    setIsExpanded(true);
  }

  async function collapseIfValid() {
    setIsExpanded(!(await form.trigger(path, { shouldFocus: true })));
  }

  function requestRemoval() {
    if (isBlank(form.getValues(`${path}.name`))) {
      onRemove();
    } else {
      setIsConfirmingRemoval(true);
    }
  }

  if (!isExpanded && parsedItem.success) {
    return (
      <PickerField
        value={parsedItem.data.name}
        detail={descriptor.describe(parsedItem.data)}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <View style={[styles.panel, { borderColor: colors.inputBorder }]}>
      {descriptor.note ? <Text variant="detail">{descriptor.note}</Text> : null}
      {children}
      <Row isWrapping style={styles.actions}>
        <Button variant="dangerText" label={`Remove ${descriptor.noun}`} onPress={requestRemoval} />
        <Button
          variant="tonal"
          isCompact
          label="Done"
          aria-label={`Done with this ${descriptor.noun}`}
          onPress={collapseIfValid}
        />
      </Row>
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        title={`Remove ${form.getValues(`${path}.name`)}?`}
        message="It leaves the list when you save."
        confirmLabel="Remove"
        isDestructive
        onConfirm={onRemove}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.md, borderWidth: 1, borderRadius: radius.input },
  actions: { justifyContent: 'space-between' },
});
