import { Avatar, IconCircle } from '../../components';

const SIZE = 44;

export function SitterAvatar({ session }) {
  const tone = session.state === 'live' ? 'green' : 'orange';
  return session.sitterName ? (
    <Avatar name={session.sitterName} tone={tone} size={SIZE} />
  ) : (
    <IconCircle icon="person" tone={tone} size={SIZE} />
  );
}
