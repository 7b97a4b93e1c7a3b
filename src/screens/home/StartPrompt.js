import { useNavigation } from '@react-navigation/native';

import { Button, Card, Text } from '../../components';

export function StartPrompt() {
  const navigation = useNavigation();

  return (
    <Card title="Start with your home" icon="home" tone="blue">
      <Text variant="detail">
        Your phone, your address and any allergies are enough for a first link. The rest can wait.
      </Text>
      <Button label="Get started" onPress={() => navigation.navigate('QuickStart')} />
    </Card>
  );
}
