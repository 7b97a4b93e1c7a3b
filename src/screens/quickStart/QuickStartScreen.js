import { useState } from 'react';

import { quickStartSteps } from '../../data/quickStartSteps';
import { GuideGate } from '../records/GuideGate';
import { QuickStartStep } from './QuickStartStep';

/** Each step is its own entry in the stack, so the back gesture returns to the previous one. */
export function QuickStartScreen({ navigation, route }) {
  const stepIndex = route.params?.stepIndex ?? 0;
  const [formKey, setFormKey] = useState(0);

  function resetForm() {
    setFormKey(formKey + 1);
  }

  function openNextStep() {
    // After a double tap the next step is already on top.
    if (!navigation.isFocused()) {
      return;
    }
    if (stepIndex < quickStartSteps.length - 1) {
      navigation.push('QuickStart', { stepIndex: stepIndex + 1 });
    } else {
      navigation.popToTop();
      navigation.navigate('ShareComposer');
    }
  }

  return (
    <GuideGate title="Quick start">
      {(guide) => (
        <QuickStartStep
          key={formKey}
          guide={guide}
          stepIndex={stepIndex}
          onNext={openNextStep}
          onAddAnother={resetForm}
        />
      )}
    </GuideGate>
  );
}
