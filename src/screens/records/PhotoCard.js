import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, Card, Dialog, PermissionHint, Row, Text } from '../../components';
import { getAvatarTone, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useChildPhotoActions, useChildPhotoSource } from '../../hooks/useChildPhoto';
import { RecordDetails } from './RecordDetails';

const AVATAR_SIZE = 64;

/** A saved record's photo changes at once. A new record's waits in `unsavedPhotoUri` for Save. */
export function PhotoCard({
  form,
  resource,
  record,
  guide,
  unsavedPhotoUri,
  onUnsavedPhotoChange,
}) {
  const { openSettings, pickPhoto } = useServices();
  const { showError } = useToast();
  const { setPhoto, removePhoto } = useChildPhotoActions();
  const savedPhotoSource = useChildPhotoSource(record);
  const name = useWatch({ control: form.control, name: 'name' }).trim();
  const [isDenied, setIsDenied] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const records = guide[resource.key];
  const hasPhoto = Boolean(unsavedPhotoUri ?? record?.photoUrl);

  async function choosePhoto() {
    const { status, uri } = await pickPhoto();
    setIsDenied(status === 'denied');
    if (status === 'picked') {
      await (record ? setPhoto(record.id, uri) : onUnsavedPhotoChange(uri));
    }
  }

  async function clearPhoto() {
    await (record ? removePhoto(record.id) : onUnsavedPhotoChange(null));
  }

  function runAction(action) {
    setIsMenuOpen(false);
    action().catch(showError);
  }

  return (
    <Card>
      <Row isWrapping>
        <Row gap={spacing.md} style={styles.identity}>
          <Avatar
            name={name || '?'}
            source={unsavedPhotoUri ? { uri: unsavedPhotoUri } : savedPhotoSource}
            tone={getAvatarTone(record ? Math.max(records.indexOf(record), 0) : records.length)}
            size={AVATAR_SIZE}
          />
          <View style={styles.texts}>
            <Text variant="heading" numberOfLines={2}>
              {name || `New ${resource.noun}`}
            </Text>
            {record && <RecordDetails resource={resource} record={record} guide={guide} />}
          </View>
        </Row>
        <Button
          variant="text"
          label={hasPhoto ? 'Edit photo' : 'Add photo'}
          onPress={() => (hasPhoto ? setIsMenuOpen(true) : runAction(choosePhoto))}
        />
      </Row>
      {isDenied && (
        <PermissionHint
          onOpenSettings={openSettings}
          message="Allow access to your photos to add one."
        />
      )}
      <Dialog
        isVisible={isMenuOpen}
        title={name ? `${name}’s photo` : 'Photo'}
        onDismiss={() => setIsMenuOpen(false)}
        actions={[
          { label: 'Choose another photo', onPress: () => runAction(choosePhoto) },
          { label: 'Remove photo', variant: 'dangerText', onPress: () => runAction(clearPhoto) },
          { label: 'Cancel', variant: 'text', onPress: () => setIsMenuOpen(false) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Sized by its text, so that the button moves below a name that needs the width.
  identity: { flexGrow: 1, flexShrink: 1 },
  texts: { flexShrink: 1 },
});
