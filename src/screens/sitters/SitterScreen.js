import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Header, ListRow, Row, Screen, Text } from '../../components';
import { spacing } from '../../constants/theme';
import { resources } from '../../data/resources';
import { useGuide } from '../../hooks/useGuide';
import { RecordAvatar } from '../records/RecordAvatar';
import { RecordDetails } from '../records/RecordDetails';
import { SyncBadge } from '../records/SyncBadge';
import { usePhoneActions } from './usePhoneActions';

const resource = resources.sitters;

function SitterSummary({ sitter, guide }) {
  const phoneActions = usePhoneActions()(sitter);

  return (
    <Card>
      <Row gap={spacing.md}>
        <RecordAvatar resource={resource} record={sitter} size={64} />
        <View style={styles.texts}>
          <Text variant="heading">{sitter.name}</Text>
          <RecordDetails resource={resource} record={sitter} guide={guide} />
          {sitter.phone ? (
            <Text variant="detail" selectable>
              {sitter.phone}
            </Text>
          ) : null}
        </View>
      </Row>
      {phoneActions.length > 0 && (
        <Row isWrapping>
          {phoneActions.map((action) => (
            <Button
              key={action.label}
              variant="tonal"
              isCompact
              style={styles.action}
              {...action}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

export function SitterScreen({ navigation, route }) {
  const { sitterId } = route.params;
  const guide = useGuide().data;
  const sitter = guide.sitters.find((record) => record.id === sitterId);
  const isFocused = useIsFocused();

  // The editor above this screen, or another device, can delete the sitter.
  useEffect(() => {
    if (isFocused && !sitter) {
      navigation.goBack();
    }
  }, [isFocused, navigation, sitter]);

  if (!sitter) {
    return <Screen />;
  }
  return (
    <Screen
      header={
        <Header
          title="Sitter"
          onBack={navigation.goBack}
          right={<SyncBadge resourceKey={resource.key} recordId={sitterId} />}
        />
      }
    >
      <SitterSummary sitter={sitter} guide={guide} />
      <Card variant="list">
        <ListRow
          icon="send"
          tone="blue"
          title={`Share with ${sitter.name}`}
          detail="Send a link to your care guide"
          onPress={() => navigation.navigate('ShareComposer', { sitterId })}
        />
        <ListRow
          icon="payments"
          tone="green"
          title="Hours and pay"
          detail="Sessions and weekly totals"
          onPress={() => navigation.navigate('Timesheet', { sitterId })}
        />
        <ListRow
          icon="edit"
          tone="purple"
          title="Edit details"
          detail="Phone, rate and notes"
          onPress={() =>
            navigation.navigate('RecordEditor', { resourceKey: resource.key, recordId: sitterId })
          }
        />
      </Card>
      {sitter.notes ? (
        <Card title="Notes">
          <Text selectable>{sitter.notes}</Text>
        </Card>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  action: { flexGrow: 1 },
});
