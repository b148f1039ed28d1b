import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OptionChoice } from '@domain/conversion/list-options';
import type { LineChoice } from '@domain/conversion/update-overrides';
import type { Preferences } from '@domain/diet/preferences';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import type { LineOverride } from '@domain/recipe/overrides';
import type { Line } from '@domain/recipe/recipe-body';
import { Button, ButtonRow } from '@presentation/components/button';
import { Notice } from '@presentation/components/notice';
import { Sheet } from '@presentation/components/sheet/sheet';
import { TextButton } from '@presentation/components/text-button';
import { TextField } from '@presentation/components/text-field';
import { SPACE } from '@presentation/theme/metrics';

import { OptionCard } from './option-card';

/** A converted line with its options, as they were when the sheet opened. */
export interface LineOptions {
  line: Line;
  override: LineOverride | undefined;
  roleDescription: string | null;
  choices: OptionChoice[];
}

interface OptionSheetProps extends LineOptions {
  preferences: Preferences;
  isVisible: boolean;
  /** Null returns the line to the app's own choice. */
  onChoose: (line: Line, choice: LineChoice | null) => void;
  onClose: () => void;
}

export function OptionSheet({
  line,
  override,
  roleDescription,
  choices,
  preferences,
  isVisible,
  onChoose,
  onClose,
}: OptionSheetProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  const [customText, setCustomText] = useState(override?.kind === 'custom' ? override.text : '');
  const trimmedText = customText.trim();
  const sheetProps = {
    title: `Instead of ${[formatMeasurement(line), line.name].filter(Boolean).join(' ')}`,
    isVisible,
    onClose,
    onDismissed: () => setIsTyping(false),
  };

  function submitChoice(choice: LineChoice | null): void {
    onChoose(line, choice);
    onClose();
  }

  function submitCustomText(): void {
    if (trimmedText !== '') submitChoice({ kind: 'custom', text: trimmedText });
  }

  if (isTyping) {
    return (
      <Sheet
        {...sheetProps}
        subtitle="Spoonswap checks it against your diet and puts it in the directions."
        footer={
          <ButtonRow>
            <Button
              label="Back to options"
              variant="secondary"
              onPress={() => setIsTyping(false)}
            />
            <Button label="Use this" isDisabled={trimmedText === ''} onPress={submitCustomText} />
          </ButtonRow>
        }
      >
        <TextField
          label="Your replacement"
          placeholder="½ cup mashed banana"
          value={customText}
          onChangeText={setCustomText}
          onSubmitEditing={submitCustomText}
          autoCapitalize="none"
          enterKeyHint="done"
          autoFocus
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      subtitle={roleDescription}
      footer={
        <>
          <View style={styles.actions}>
            <Button
              label="Use my own"
              variant="secondary"
              onPress={() => setIsTyping(true)}
              style={styles.action}
            />
            <Button
              label="Leave it out"
              variant="secondary"
              onPress={() => submitChoice({ kind: 'omit' })}
              style={styles.action}
            />
            {line.state !== 'unchanged' && (
              <Button
                label="Keep it"
                variant="secondary"
                onPress={() => submitChoice({ kind: 'keep' })}
                style={styles.action}
              />
            )}
          </View>
          {override && (
            <TextButton
              label="Undo my choice"
              icon="arrow-undo-outline"
              onPress={() => submitChoice(null)}
              style={styles.undo}
            />
          )}
        </>
      }
    >
      {line.reviewReason !== null && <Notice tone="warning" message={line.reviewReason} />}
      {line.reviewReason === null && choices.length === 0 && (
        <Notice
          tone="info"
          message="The guide has no swap for this ingredient. You can use your own or leave it out."
        />
      )}
      {choices.map((choice) => (
        <OptionCard
          key={choice.option.id}
          choice={choice}
          preferences={preferences}
          isChosen={choice.option.id === line.optionId}
          onPress={() => submitChoice({ kind: 'option', optionId: choice.option.id })}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1, paddingHorizontal: SPACE.xs + 2 },
  undo: { alignSelf: 'center', marginVertical: -SPACE.xs },
});
