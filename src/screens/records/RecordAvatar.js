import { Avatar, IconCircle } from '../../components';
import { getAvatarTone } from '../../constants/theme';
import { useChildPhotoSource } from '../../hooks/useChildPhoto';

function PhotoAvatar({ record, ...avatarProps }) {
  return <Avatar name={record.name} source={useChildPhotoSource(record)} {...avatarProps} />;
}

/** A record's photo, initial or icon. `index` is its position in its collection. */
export function RecordAvatar({ resource, record, index, size = 44 }) {
  if (resource.hasPhoto) {
    return <PhotoAvatar record={record} tone={getAvatarTone(index)} size={size} />;
  }
  if (resource.hasInitial) {
    return <Avatar name={record.name} tone={resource.tone} size={size} />;
  }
  return <IconCircle icon={resource.icon} tone={resource.tone} size={size} />;
}
