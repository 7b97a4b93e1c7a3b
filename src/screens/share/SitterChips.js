import { Chip, Row } from '../../components';

/** `onChange` receives a sitter's id, or null for `emptyLabel`. */
export function SitterChips({ sitters, sitterId, emptyLabel, onChange }) {
  const options = [...sitters, { id: null, name: emptyLabel }];
  return (
    <Row role="radiogroup" aria-label="Sitter" isWrapping>
      {options.map(({ id, name }) => (
        <Chip
          key={id ?? 'none'}
          role="radio"
          label={name}
          isSelected={id === sitterId}
          onPress={() => onChange(id)}
        />
      ))}
    </Row>
  );
}
