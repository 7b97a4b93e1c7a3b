import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card, CheckRow, ListRow, Notice } from '../../../components';
import { sectionTones, spacing } from '../../../constants/theme';
import { setMembership } from '../../../utils/composerValues';
import { listEmergencyGaps } from '../../../utils/composerWarnings';

function listSectionRows(guide) {
  const urgentCare = guide.medicalFacilities.find((facility) => facility.kind === 'urgentCare');
  return [
    {
      section: 'household',
      title: 'Home',
      detail: 'WiFi, door codes, house rules',
      icon: 'vpn-key',
      tone: sectionTones.home,
    },
    {
      section: 'safety',
      title: 'Health & Safety',
      detail: 'First aid, exits, shutoffs',
      icon: 'health-and-safety',
      tone: sectionTones.safety,
    },
    {
      section: 'activities',
      title: 'Activities',
      detail:
        guide.activities.length > 0 ? `${guide.activities.length} approved` : 'None added yet',
      icon: 'park',
      tone: sectionTones.activities,
    },
    {
      section: 'contacts',
      title: 'Urgent care',
      detail: urgentCare?.name ?? 'None added yet',
      icon: 'local-hospital',
      tone: sectionTones.contacts,
    },
  ];
}

function EmergencyRow({ gaps }) {
  const navigation = useNavigation();
  return (
    <View>
      <ListRow
        title="Emergency info"
        detail="Address, contacts, hospital"
        icon="emergency"
        tone="pink"
        right="Always"
      />
      {gaps.map(({ message, route }) => (
        <View key={message} style={styles.gap}>
          <Notice
            icon="warning"
            message={message}
            action={{ label: 'Add', onPress: () => navigation.navigate(...route) }}
          />
        </View>
      ))}
    </View>
  );
}

export function SectionsCard({ form, guide, onChange }) {
  const [sections, isCareElsewhere] = useWatch({
    control: form.control,
    name: ['sections', 'isCareElsewhere'],
  });

  return (
    <Card title="What else can they see?" variant="list">
      <EmergencyRow gaps={listEmergencyGaps(guide, { isCareElsewhere })} />
      {listSectionRows(guide).map(({ section, ...rowProps }) => (
        <CheckRow
          key={section}
          {...rowProps}
          isChecked={sections.includes(section)}
          onChange={(isChecked) =>
            onChange({ sections: setMembership(sections, section, isChecked) })
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  gap: { paddingBottom: spacing.sm },
});
