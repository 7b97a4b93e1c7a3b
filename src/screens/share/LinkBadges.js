import { Badge, Row } from '../../components';
import { spacing } from '../../constants/theme';
import { describeTimeLeft } from '../../utils/shareLink';

export function LinkBadges({ link, timeContext, style, children }) {
  return (
    <Row gap={spacing.xs + 2} isWrapping style={style}>
      <Badge
        label={describeTimeLeft(link, timeContext)}
        icon={link.expiresAt ? 'timer' : 'all-inclusive'}
      />
      {link.hasPin && <Badge label="PIN" icon="lock" />}
      {children}
    </Row>
  );
}
