import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card, PendingBadge, ProgressRing, Row, SkeletonBlock, Text, Tile } from '../../components';
import { radius, spacing } from '../../constants/theme';
import { useIsPending } from '../../hooks/useSyncStatus';

const RING_SIZE = 56;

export function SectionTile({ section, percent, hint, index }) {
  const navigation = useNavigation();
  const isPending = useIsPending(section.resourceKeys);
  const label = [section.title, `${percent}%`, hint, isPending && 'Pending'].filter(Boolean);

  function openSection() {
    if (section.singletonKey) {
      navigation.navigate('RecordEditor', { resourceKey: section.singletonKey });
    } else {
      navigation.navigate('RecordList', { listKey: section.key });
    }
  }

  return (
    <Tile index={index} aria-label={label.join(', ')} onPress={openSection} style={styles.tile}>
      <Row isWrapping gap={spacing.xs} style={styles.top}>
        <ProgressRing percent={percent} tone={section.tone} icon={section.icon} size={RING_SIZE} />
        <Text variant="strong" tone={section.tone}>{`${percent}%`}</Text>
      </Row>
      <View>
        <Text variant="strong">{section.title}</Text>
        {isPending ? (
          <Row>
            <PendingBadge />
          </Row>
        ) : (
          <Text variant="detail" numberOfLines={4}>
            {hint}
          </Text>
        )}
      </View>
    </Tile>
  );
}

export function SectionTileSkeleton() {
  return (
    <Card>
      <SkeletonBlock width={RING_SIZE} height={RING_SIZE} style={styles.ringSkeleton} />
      <SkeletonBlock width="55%" height={14} />
      <SkeletonBlock width="85%" height={10} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  top: { alignItems: 'flex-start', justifyContent: 'space-between' },
  ringSkeleton: { borderRadius: radius.pill },
});
