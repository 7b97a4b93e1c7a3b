import { StyleSheet } from 'react-native';

import { QueryState, Screen, TabHeader } from '../../components';
import { spacing } from '../../constants/theme';
import { sections, summarizeSection } from '../../data/sections';
import { useGuide } from '../../hooks/useGuide';
import { useTimeContext } from '../../hooks/useTimeContext';
import { getGreeting } from '../../utils/greeting';
import { LiveSessionCards } from '../activity/LiveSessionCards';
import { ShareShortcut } from '../share/ShareShortcut';
import { SectionTile, SectionTileSkeleton } from './SectionTile';
import { StartPrompt } from './StartPrompt';
import { TileGrid } from './TileGrid';

function HomeHeader() {
  const { now } = useTimeContext();
  return <TabHeader eyebrow={getGreeting(new Date(now))} title="Your care guide" />;
}

function HomeSkeleton() {
  return (
    <TileGrid role="progressbar" aria-label="Loading">
      {sections.map((section) => (
        <SectionTileSkeleton key={section.key} />
      ))}
    </TileGrid>
  );
}

function GuideOverview({ guide }) {
  const summaries = sections.map((section) => ({ section, ...summarizeSection(section, guide) }));
  const [homeSummary] = summaries;

  return (
    <>
      <LiveSessionCards />
      {homeSummary.percent === 0 && <StartPrompt />}
      <TileGrid>
        {summaries.map((summary, index) => (
          <SectionTile key={summary.section.key} index={index} {...summary} />
        ))}
      </TileGrid>
      {summaries.some(({ percent }) => percent > 0) && <ShareShortcut />}
    </>
  );
}

export function HomeScreen() {
  const guideQuery = useGuide();

  return (
    <Screen onRefresh={guideQuery.refetch} contentStyle={styles.content}>
      <HomeHeader />
      <QueryState query={guideQuery} skeleton={<HomeSkeleton />}>
        {(guide) => <GuideOverview guide={guide} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
});
