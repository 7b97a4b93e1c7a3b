import Constants from 'expo-constants';

import { Card, Header, Hero, Screen, Text } from '../../components';
import { ABOUT_SECTIONS, PRIVACY_SECTIONS, TERMS_SECTIONS } from './documents';

function DocumentSections({ sections }) {
  return sections.map(({ title, icon, tone, paragraphs }) => (
    <Card key={title} title={title} icon={icon} tone={tone}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Card>
  ));
}

export function PrivacyScreen({ navigation }) {
  return (
    <Screen header={<Header title="Privacy" onBack={navigation.goBack} />}>
      <DocumentSections sections={PRIVACY_SECTIONS} />
    </Screen>
  );
}

export function TermsScreen({ navigation }) {
  return (
    <Screen header={<Header title="Terms" onBack={navigation.goBack} />}>
      <DocumentSections sections={TERMS_SECTIONS} />
    </Screen>
  );
}

export function AboutScreen({ navigation }) {
  return (
    <Screen header={<Header title="About" onBack={navigation.goBack} />}>
      <Hero title="Backsoon" message="Everything your sitter needs, in one link." />
      <DocumentSections sections={ABOUT_SECTIONS} />
      <Text variant="detail" color="text" align="center">
        Version {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
