// In these functions, `mergeGroups` lists the sets of field names that change and merge as one.

/** Deep equality in which omitted, null, empty and false agree, as they do on the server. */
function areValuesEqual(first, second) {
  if (isEmptyValue(first) || isEmptyValue(second)) {
    return isEmptyValue(first) && isEmptyValue(second);
  }
  if (typeof first !== 'object' || typeof second !== 'object') {
    return first === second;
  }
  return areFieldsEqual(first, second, Object.keys({ ...first, ...second }));
}

function isEmptyValue(value) {
  return value === undefined || value === null || value === false || value.length === 0;
}

export function areFieldsEqual(first, second, fieldNames) {
  return fieldNames.every((fieldName) => areValuesEqual(first[fieldName], second[fieldName]));
}

/** Returns a deep copy of the fields. An omitted field becomes null, so that JSON keeps it. */
export function pickFields(record, fieldNames) {
  const entries = fieldNames.map((fieldName) => [fieldName, record[fieldName] ?? null]);
  return JSON.parse(JSON.stringify(Object.fromEntries(entries)));
}

function listFieldGroups(values, mergeGroups) {
  const groups = Object.keys(values).map(
    (fieldName) => mergeGroups.find((group) => group.includes(fieldName)) ?? [fieldName],
  );
  return [...new Set(groups)];
}

/** Returns the fields of `values` that differ from `base`, each with the rest of its group. */
export function pickChangedFields(base, values, mergeGroups) {
  const record = { ...base, ...values };
  const changedGroups = listFieldGroups(values, mergeGroups).filter(
    (group) => !areFieldsEqual(base, record, group),
  );
  return pickFields(record, changedGroups.flat());
}

/**
 * Three-way merge of the changed fields `mine`, made from `base`, into the record `theirs`.
 * Returns the `changes` to write, and the `conflictingGroups` that both sides changed differently.
 */
export function mergeFields({ base, mine, theirs }, mergeGroups) {
  const differingGroups = listFieldGroups(mine, mergeGroups).filter(
    (group) => !areFieldsEqual(mine, theirs, group),
  );
  const isChangedByThem = (group) => !areFieldsEqual(base, theirs, group);
  return {
    changes: pickFields(mine, differingGroups.filter((group) => !isChangedByThem(group)).flat()),
    conflictingGroups: differingGroups.filter(isChangedByThem),
  };
}

export function hasFields(values) {
  return Object.keys(values).length > 0;
}
