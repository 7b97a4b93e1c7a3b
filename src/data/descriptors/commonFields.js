// Autofill would offer the parent's own name and number for somebody else's record.
const NO_AUTOFILL = { autoComplete: 'off' };

export function createNameField(example, requiredMessage) {
  return {
    name: 'name',
    label: 'Name',
    type: 'text',
    example,
    requiredMessage,
    inputProps: { ...NO_AUTOFILL, autoCapitalize: 'words', autoCorrect: false },
  };
}

/** A free-text field that may not apply to a family, and so offers "None". */
export function createParagraphField(name, label, example) {
  return { name, label, type: 'paragraph', example, allowsNone: true };
}

/** A one-line field for the name of a person, place or breed, which offers "None". */
export function createProperNounField(name, label, example) {
  return {
    name,
    label,
    type: 'text',
    example,
    allowsNone: true,
    inputProps: { ...NO_AUTOFILL, autoCapitalize: 'words' },
  };
}

export function createPhoneField(name, label, options) {
  return {
    name,
    label,
    type: 'phone',
    example: '202 555 0143',
    inputProps: NO_AUTOFILL,
    ...options,
  };
}
