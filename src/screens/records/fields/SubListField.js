import { useFieldArray } from 'react-hook-form';

import { Button, FieldFrame } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { SubListItem } from './SubListItem';

/** A record's sub-list. Items are edited in place, so the record's draft and Save cover them. */
export function SubListField({ form, field, renderItemFields }) {
  const { createId } = useServices();
  // `keyName` keeps React's key from replacing an item's own `id`.
  const {
    fields: items,
    append,
    remove,
  } = useFieldArray({ control: form.control, name: field.name, keyName: 'key' });

  function addItem() {
    append(field.item.toFormValues({ id: createId() }), {
      focusName: `${field.name}.${items.length}.name`,
    });
  }

  return (
    <FieldFrame label={field.label} hint={items.length === 0 ? field.hint : undefined}>
      {items.map((item, index) => (
        <SubListItem
          key={item.key}
          form={form}
          path={`${field.name}.${index}`}
          descriptor={field.item}
          onRemove={() => remove(index)}
        >
          {renderItemFields(`${field.name}.${index}`)}
        </SubListItem>
      ))}
      {items.length < field.maximumCount && (
        <Button
          variant="tonal"
          isCompact
          icon="add"
          label={field.item.addLabel}
          onPress={addItem}
        />
      )}
    </FieldFrame>
  );
}
