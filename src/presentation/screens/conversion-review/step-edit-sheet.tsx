import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Step } from '@domain/recipe/recipe-body';
import { Button } from '@presentation/components/button';
import { Notice } from '@presentation/components/notice';
import { Sheet } from '@presentation/components/sheet/sheet';
import { TextField } from '@presentation/components/text-field';

interface StepEditSheetProps {
  step: Step;
  isVisible: boolean;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

/** Text that was typed but not submitted is still there when the same step is opened again. */
export function StepEditSheet({
  step,
  isVisible,
  onSubmit,
  onClose,
}: StepEditSheetProps): ReactElement {
  const [text, setText] = useState(step.text);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const trimmedText = text.trim();

  function submitText(): void {
    setHasSubmitted(true);
    if (trimmedText === '') return;
    if (trimmedText !== step.text) onSubmit(trimmedText);
    onClose();
  }

  function resetAfterSubmit(): void {
    if (hasSubmitted) setText(step.text);
    setHasSubmitted(false);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={`Edit step ${step.n}`}
      onClose={onClose}
      onDismissed={resetAfterSubmit}
      footer={<Button label="Use this wording" onPress={submitText} />}
    >
      {step.flag !== null && <Notice tone="warning" message={step.flag} />}
      <TextField
        label="What to do"
        value={text}
        onChangeText={setText}
        error={
          hasSubmitted && trimmedText === ''
            ? 'Write the step. To remove it, go back to the recipe.'
            : null
        }
        multiline
        autoFocus
        style={styles.input}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 110, maxHeight: 180 } });
