import { Header, Screen } from '../../components';
import { useGuide } from '../../hooks/useGuide';
import { DoseStatusCard } from './DoseStatusCard';

export function MedicinesScreen({ navigation }) {
  const children = useGuide().data?.children ?? [];
  return (
    <Screen header={<Header title="Medicines" onBack={navigation.goBack} />}>
      {children.map((child) => (
        <DoseStatusCard key={child.id} childId={child.id} title={child.name} />
      ))}
    </Screen>
  );
}
