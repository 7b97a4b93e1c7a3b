import { useIsFocused } from '@react-navigation/native';

import { ListScreen, QueryState } from '../../components';
import { useGuide } from '../../hooks/useGuide';
import { useShareLinks } from '../../hooks/useShareLinks';
import { useTimeContext } from '../../hooks/useTimeContext';
import { isLinkActive } from '../../utils/shareLink';
import { StaleDataNotice } from '../sync/StaleDataNotice';
import { CardSeparator } from './CardSeparator';
import { LinkCard } from './LinkCard';

/** A screen of the active links. `renderFooter` receives the inactive ones. */
export function LinkList({ canEdit, emptyState, renderFooter, fab, header }) {
  const linksQuery = useShareLinks({ isWatched: useIsFocused() });
  const guideQuery = useGuide();
  const timeContext = useTimeContext();

  const guide = guideQuery.data;
  const links = (guide && linksQuery.data) ?? [];
  const activeLinks = links.filter((link) => isLinkActive(link, timeContext.now));
  const inactiveLinks = links.filter((link) => !activeLinks.includes(link));

  return (
    <ListScreen
      header={header}
      fab={activeLinks.length > 0 && fab}
      onRefresh={linksQuery.refetch}
      ListHeaderComponent={
        linksQuery.isRefetchError ? (
          <StaleDataNotice query={linksQuery} timeContext={timeContext} />
        ) : null
      }
      data={activeLinks}
      renderItem={({ item }) => (
        <LinkCard link={item} guide={guide} timeContext={timeContext} canEdit={canEdit} />
      )}
      ItemSeparatorComponent={CardSeparator}
      ListEmptyComponent={
        <QueryState query={guide ? linksQuery : guideQuery}>{() => emptyState}</QueryState>
      }
      ListFooterComponent={renderFooter?.({ inactiveLinks, guide, timeContext })}
    />
  );
}
