import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components';

export function ShareShortcut() {
  const navigation = useNavigation();
  return (
    <Button
      label="Share with a sitter"
      icon="send"
      onPress={() => navigation.navigate('ShareComposer')}
    />
  );
}
