import { useNavigation } from '@react-navigation/native';

import { EmptyState, Header, Screen } from '../../components';

export function MissingRecordScreen({ resource }) {
  const navigation = useNavigation();

  return (
    <Screen header={<Header title={resource.title} onBack={navigation.goBack} />}>
      <EmptyState
        icon={resource.icon}
        tone={resource.tone}
        title={`This ${resource.noun} was deleted`}
        message="It may have been deleted on another phone."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
