import { Card, EmptyState, Fab, ListRow, SectionTitle, TabHeader } from '../../components';
import { getLinkStatus, getLinkTitle } from '../../utils/shareLink';
import { formatDay, formatDayAndTime } from '../../utils/time';
import { LinkList } from './LinkList';

function describeInactiveLink(link, timeContext) {
  return getLinkStatus(link, timeContext.now) === 'expired'
    ? `Expired ${formatDayAndTime(link.expiresAt, timeContext)}`
    : `Revoked · created ${formatDay(link.createdAt, timeContext)}`;
}

function InactiveLinks({ inactiveLinks, guide, timeContext }) {
  if (inactiveLinks.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>Earlier links</SectionTitle>
      <Card variant="list">
        {inactiveLinks.map((link) => (
          <ListRow
            key={link.id}
            title={getLinkTitle(link, guide)}
            detail={describeInactiveLink(link, timeContext)}
            icon="link-off"
            tone="neutral"
          />
        ))}
      </Card>
    </>
  );
}

export function ShareScreen({ navigation }) {
  const newLinkAction = { label: 'New link', onPress: () => navigation.navigate('ShareComposer') };

  return (
    <LinkList
      canEdit
      header={<TabHeader title="Share" />}
      fab={<Fab {...newLinkAction} />}
      emptyState={
        <EmptyState
          icon="send"
          tone="pink"
          title="No active links"
          message="Send your sitter one link. It opens in any browser, with nothing to install."
          action={{ ...newLinkAction, icon: 'add' }}
        />
      }
      renderFooter={(listProps) => (
        <>
          <Card variant="list">
            <ListRow
              title="Print a copy"
              detail="An emergency sheet for the fridge, or the full guide"
              icon="print"
              tone="purple"
              onPress={() => navigation.navigate('PrintGuide')}
            />
          </Card>
          <InactiveLinks {...listProps} />
        </>
      )}
    />
  );
}
