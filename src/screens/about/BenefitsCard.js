import { Card, IconCircle, ListRow } from '../../components';

const BENEFITS = [
  { icon: 'link', tone: 'blue', title: 'One link, nothing to install' },
  { icon: 'emergency', tone: 'pink', title: 'Allergies and emergency info first' },
  { icon: 'timeline', tone: 'green', title: 'Meals, naps and medicine, live' },
];

export function BenefitsCard() {
  return (
    <Card variant="list">
      {BENEFITS.map(({ icon, tone, title }) => (
        <ListRow
          key={title}
          title={title}
          left={<IconCircle icon={icon} tone={tone} size={34} />}
        />
      ))}
    </Card>
  );
}
