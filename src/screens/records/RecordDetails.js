import { Text } from '../../components';
import { listRecordDetails } from '../../data/resources';

export function RecordDetails({ resource, record, guide }) {
  return listRecordDetails(resource, record, guide).map((detail, index) => (
    <Text key={index} variant="detail" numberOfLines={2}>
      {detail}
    </Text>
  ));
}
