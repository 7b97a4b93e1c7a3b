import { Button, Hero, Screen } from '../../components';
import { BenefitsCard } from '../about/BenefitsCard';
import { FooterLinks } from '../about/FooterLinks';

export function WelcomeScreen({ navigation }) {
  return (
    <Screen isCentered>
      <Hero title="Backsoon" message={'Everything your sitter needs, in\u00a0one\u00a0link.'} />
      <BenefitsCard />
      <Button label="Get started" onPress={() => navigation.navigate('SignUp')} />
      <Button
        label="I have an account"
        variant="secondary"
        onPress={() => navigation.navigate('SignIn')}
      />
      <FooterLinks />
    </Screen>
  );
}
