import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {
  Badge,
  Button,
  Card,
  EmptyState,
  Header,
  ListRow,
  PermissionHint,
  Screen,
  Text,
  useAppTheme,
} from '../../components';
import { EXPIRY_REMINDER_MINUTES } from '../../constants/sharing';
import { radius, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useReminderPermission } from '../../hooks/useExpiryReminders';
import { useGuide } from '../../hooks/useGuide';
import { useShareLinks } from '../../hooks/useShareLinks';
import { useTimeContext } from '../../hooks/useTimeContext';
import { findSitter, getIncludedNames, isLinkActive } from '../../utils/shareLink';
import { LinkBadges } from './LinkBadges';
import { useSendLink } from './useSendLink';

const QR_CODE_SIZE = 190;

function QrCodeCard({ link, guide, sitter, timeContext }) {
  const { colors } = useAppTheme();
  const names = getIncludedNames(link, guide).join(', ');

  return (
    <Card style={styles.qrCard}>
      <View>
        <Text variant="heading" role="heading" aria-level={2} align="center">
          {sitter ? `${sitter.name}’s card is ready` : 'The card is ready'}
        </Text>
        <Text color="textSecondary" align="center">
          Show this code, or send the link.
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label="QR code of the link"
        style={[styles.qrCode, { backgroundColor: colors.qrBackground }]}
      >
        <QRCode
          value={link.url}
          size={QR_CODE_SIZE}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
        />
      </View>
      <LinkBadges link={link} timeContext={timeContext} style={styles.badges}>
        {names ? <Badge label={names} /> : null}
      </LinkBadges>
    </Card>
  );
}

/** `pin` is known only right after it was set: the server stores a hash. */
function PinReminder({ pin, sitter }) {
  const instruction = `Tell ${sitter?.name ?? 'your sitter'} in person.`;
  return (
    <Card variant="list">
      <ListRow
        icon="lock"
        tone="orange"
        title={pin ? `The PIN is ${pin}` : 'The PIN isn’t in the message'}
        detail={pin ? `It isn’t in the message. ${instruction}` : instruction}
      />
    </Card>
  );
}

function ActiveLinkContent({ link, guide, pin, timeContext }) {
  const { copyText, openSettings } = useServices();
  const { showToast, showError } = useToast();
  const { isGranted } = useReminderPermission();
  const sendLink = useSendLink(guide);
  const sitter = findSitter(guide, link.sitterId);

  function copyLink() {
    copyText(link.url).then(() => showToast('Link copied'), showError);
  }

  return (
    <>
      <QrCodeCard link={link} guide={guide} sitter={sitter} timeContext={timeContext} />
      {link.hasPin && <PinReminder pin={pin} sitter={sitter} />}
      <Button label="Send by text" icon="sms" onPress={() => sendLink(link)} />
      <Button label="Copy link" icon="content-copy" variant="secondary" onPress={copyLink} />
      {link.expiresAt && isGranted === false && (
        <PermissionHint
          onOpenSettings={openSettings}
          message={`Allow notifications to get a reminder ${EXPIRY_REMINDER_MINUTES} minutes before this link stops working.`}
        />
      )}
    </>
  );
}

export function LinkReadyScreen({ navigation, route }) {
  const { linkId, pin } = route.params;
  const guide = useGuide().data;
  const link = useShareLinks().data?.find(({ id }) => id === linkId);
  const timeContext = useTimeContext();

  return (
    <Screen header={<Header title="Link ready" onBack={navigation.goBack} />}>
      {link && isLinkActive(link, timeContext.now) ? (
        <ActiveLinkContent link={link} guide={guide} pin={pin} timeContext={timeContext} />
      ) : (
        <EmptyState
          icon="link-off"
          tone="neutral"
          message="This link is no longer active."
          action={{ label: 'See your links', onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  qrCard: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  // The padding is the quiet zone that scanners need in the dark theme.
  qrCode: { padding: spacing.md, borderRadius: radius.input },
  badges: { justifyContent: 'center' },
});
