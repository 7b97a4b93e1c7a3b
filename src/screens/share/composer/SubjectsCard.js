import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Card,
  Row,
  SelectionMark,
  Text,
  Touchable,
  useAppTheme,
} from '../../../components';
import { getAvatarTone, radius, spacing } from '../../../constants/theme';
import { useChildPhotoSource } from '../../../hooks/useChildPhoto';
import { setMembership } from '../../../utils/composerValues';
import { isSubjectIncluded, listSubjects } from '../../../utils/shareLink';

const TILES_PER_ROW = 3;

function SubjectTile({ record, tone, isChecked, fillsRow, onChange }) {
  const { colors } = useAppTheme();
  const photoSource = useChildPhotoSource(record);
  return (
    <Touchable
      role="checkbox"
      aria-label={record.name}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[
        styles.tile,
        fillsRow && styles.filling,
        { borderColor: isChecked ? colors.accent : colors.divider },
      ]}
    >
      <Avatar name={record.name} source={photoSource} tone={tone} size={40} />
      <Text variant="strong" align="center" numberOfLines={2}>
        {record.name}
      </Text>
      <View style={styles.mark}>
        <SelectionMark isChecked={isChecked} size={20} />
      </View>
    </Touchable>
  );
}

export function SubjectsCard({ form, guide, onChange }) {
  const [childIds, petIds] = useWatch({ control: form.control, name: ['childIds', 'petIds'] });
  const selection = { childIds, petIds };
  const subjects = listSubjects(guide);

  function changeSubject({ idsField, record }, isChecked) {
    onChange({ [idsField]: setMembership(selection[idsField], record.id, isChecked) });
  }

  return (
    <Card title="Who is being looked after?">
      {subjects.length === 0 ? (
        <Text variant="detail">
          You haven’t added a child or a pet yet, so this link will cover only the house.
        </Text>
      ) : (
        <Row isWrapping style={styles.tiles}>
          {subjects.map((subject, index) => (
            <SubjectTile
              key={subject.record.id}
              record={subject.record}
              tone={getAvatarTone(index)}
              fillsRow={subjects.length <= TILES_PER_ROW}
              isChecked={isSubjectIncluded(subject, selection)}
              onChange={(isChecked) => changeSubject(subject, isChecked)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    minWidth: '31%',
    maxWidth: '49%',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.input + 2,
  },
  filling: { flexGrow: 1 },
  mark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
