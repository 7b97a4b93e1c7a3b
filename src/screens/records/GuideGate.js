import { useNavigation } from '@react-navigation/native';

import { Header, QueryState, Screen } from '../../components';
import { useGuide } from '../../hooks/useGuide';

/** Renders the screen `children(guide)`, or a loading or failed screen until there is a guide. */
export function GuideGate({ title, children }) {
  const navigation = useNavigation();
  const guideQuery = useGuide();

  if (guideQuery.data) {
    return children(guideQuery.data);
  }
  return (
    <Screen header={<Header title={title} onBack={navigation.goBack} />}>
      <QueryState query={guideQuery} />
    </Screen>
  );
}
