import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Dialog, PickerField, RadioRow, Text, TextField } from '../../../components';
import { getOption, searchOptions } from '../../../data/regionOptions';
import { isBlank } from '../../../utils/text';

// Few enough that the results stay close to the search box above the keyboard.
const MAXIMUM_RESULT_COUNT = 8;

function SearchDialog({ title, options, selectedOption, onSelect, onDismiss }) {
  const [query, setQuery] = useState('');
  const results = isBlank(query) ? [selectedOption] : searchOptions(options, query);

  return (
    <Dialog
      isVisible
      title={title}
      onDismiss={onDismiss}
      actions={[{ label: 'Cancel', variant: 'text', onPress: onDismiss }]}
    >
      <TextField
        label="Search by name or country"
        // No `value`: it would pass the dialog's portal one render late, and move the cursor.
        onChangeText={setQuery}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
      />
      {results.length === 0 ? (
        <Text variant="detail" role="alert">
          Nothing matches. Try the name of your country.
        </Text>
      ) : (
        <View role="radiogroup" aria-label={title}>
          {results.slice(0, MAXIMUM_RESULT_COUNT).map((option) => (
            <RadioRow
              key={option.value}
              title={option.label}
              detail={option.detail}
              isChecked={option.value === selectedOption.value}
              onSelect={() => onSelect(option.value)}
            />
          ))}
        </View>
      )}
      {results.length > MAXIMUM_RESULT_COUNT && (
        <Text variant="detail">
          {results.length - MAXIMUM_RESULT_COUNT} more. Type a city or a name to narrow the list.
        </Text>
      )}
    </Dialog>
  );
}

/** A choice from a list that is too long to browse. */
export function SearchField({ form, name, label, hint, listOptions }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [options] = useState(listOptions);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = getOption(options, field.value);

  function selectValue(value) {
    setIsOpen(false);
    field.onChange(value);
  }

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        value={selectedOption.label}
        detail={selectedOption.detail}
        icon="search"
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchDialog
          title={label}
          options={options}
          selectedOption={selectedOption}
          onSelect={selectValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
