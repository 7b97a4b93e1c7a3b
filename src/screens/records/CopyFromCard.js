import { Card, Chip, Row, Text } from '../../components';
import { useToast } from '../../context/ToastContext';
import { formatCount, isBlank } from '../../utils/text';

/** Offers to fill a new record's empty `copyableFields` from one of `records`. */
export function CopyFromCard({ form, resource, records }) {
  const { showToast } = useToast();
  const listFilledFields = (record) =>
    resource.copyableFields.filter((name) => !isBlank(record[name]));
  const sources = records.filter((record) => listFilledFields(record).length > 0);

  function copyFields(source) {
    const names = listFilledFields(source).filter((name) => isBlank(form.getValues(name)));
    names.forEach((name) => form.setValue(name, source[name]));
    showToast(
      names.length > 0
        ? `Copied ${formatCount(names.length, 'answer')} from ${source.name}. Check them below.`
        : 'Those answers are already filled in.',
    );
  }

  if (sources.length === 0) {
    return null;
  }
  return (
    <Card title={resource.copyTitle}>
      <Text variant="detail">{resource.copyMessage}</Text>
      <Row isWrapping>
        {sources.map((source) => (
          <Chip
            key={source.id}
            icon="content-copy"
            label={source.name}
            aria-label={`Copy from ${source.name}`}
            onPress={() => copyFields(source)}
          />
        ))}
      </Row>
    </Card>
  );
}
