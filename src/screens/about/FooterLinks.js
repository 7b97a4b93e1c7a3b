import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Row, Text, Touchable } from '../../components';
import { sizes, spacing } from '../../constants/theme';

/** Terms and Privacy, followed by `extraLinks`, each `{ label, onPress }`. */
export function FooterLinks({ extraLinks = [] }) {
  const navigation = useNavigation();
  const links = [
    { label: 'Terms', onPress: () => navigation.navigate('Terms') },
    { label: 'Privacy', onPress: () => navigation.navigate('Privacy') },
    ...extraLinks,
  ];

  return (
    <Row gap={0} isWrapping style={styles.links}>
      {links.map(({ label, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.link}>
          <Text variant="detail" color="text" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
  link: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  label: { textDecorationLine: 'underline' },
});
