import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MAX_TEXT_LENGTH } from '@domain/import/text/parse-recipe-text';
import { formatNumber } from '@domain/text/format-text';
import { useImportStore, useServices } from '@presentation/app/app-context';
import { AppText } from '@presentation/components/app-text';
import { Button, ButtonRow } from '@presentation/components/button';
import { StackHeader } from '@presentation/components/header';
import { BottomBar, Screen, ScreenContent } from '@presentation/components/screen';
import { useConfirmation } from '@presentation/components/sheet/confirm-sheet';
import { TextButton } from '@presentation/components/text-button';
import { TextField } from '@presentation/components/text-field';
import { ProgressView } from '@presentation/screens/import/job/progress-view';
import { useImportJob } from '@presentation/screens/import/job/use-import-job';
import { SPACE } from '@presentation/theme/metrics';

import { EXAMPLE_RECIPE_TEXT } from './example-recipe';
import { useSlowTask } from './use-slow-task';

const MAX_LENGTH_TEXT = formatNumber(MAX_TEXT_LENGTH);

const FAILURE_MESSAGES = {
  'empty-clipboard': "There's no text to paste. Copy a recipe first, and allow pasting if asked.",
  'empty-text': 'Paste or type a recipe first.',
  'text-too-long': `This text is over the limit of ${MAX_LENGTH_TEXT} characters. Trim it down to the recipe itself.`,
  'no-recipe': 'No ingredients found in this text. Put each on its own line, like “2 eggs”.',
};

type PasteFailure = keyof typeof FAILURE_MESSAGES;

/** `failure` opens the screen with the reason that shared text could not be read. */
type PasteTextScreenProps = StaticScreenProps<{ failure: PasteFailure } | undefined>;

export function PasteTextScreen({ route }: PasteTextScreenProps): ReactElement {
  const { clipboard } = useServices();
  const requestConfirmation = useConfirmation();
  const text = useImportStore((state) => state.pastedText);
  const setPastedText = useImportStore((state) => state.setPastedText);
  const [failure, setFailure] = useState(route.params?.failure ?? null);
  const job = useImportJob('text', {
    onImported: () => setPastedText(''),
    onFailure: (reason) => setFailure(reason === 'text-too-long' ? reason : 'no-recipe'),
  });
  const isReading = job.runningImport !== null && job.runningImport.progress.stage !== 'done';
  const isSlow = useSlowTask(isReading);

  function changeText(nextText: string): void {
    setPastedText(nextText);
    setFailure(null);
  }

  async function pasteClipboardText(): Promise<void> {
    const clipboardText = await clipboard.readText().catch(() => '');
    if (clipboardText.trim() === '') setFailure('empty-clipboard');
    else changeText(clipboardText);
  }

  async function clearText(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear this text?',
      message: "It hasn't been imported yet.",
      confirmLabel: 'Clear text',
      isDestructive: true,
    });
    if (isConfirmed) changeText('');
  }

  function importText(): void {
    Keyboard.dismiss();
    if (text.trim() === '') setFailure('empty-text');
    else job.startImport({ kind: 'text', text });
  }

  if (isSlow && job.runningImport) {
    return (
      <Screen>
        <StackHeader title="Paste text" />
        <ProgressView runningImport={job.runningImport} onCancel={job.resetImport} />
      </Screen>
    );
  }

  return (
    <Screen shouldAvoidKeyboard>
      <StackHeader title="Paste text" />
      <ScreenContent contentContainerStyle={styles.content}>
        <TextField
          label="Recipe text"
          placeholder="Paste or type the ingredients, one per line. Add the title and directions if you have them."
          multiline
          value={text}
          onChangeText={changeText}
          error={failure ? FAILURE_MESSAGES[failure] : job.failureMessage}
          containerStyle={styles.field}
          style={styles.input}
        />
        {text === '' ? (
          <ButtonRow>
            <Button
              label="Paste"
              icon="clipboard-outline"
              variant="secondary"
              onPress={pasteClipboardText}
            />
            <Button
              label="Try an example"
              variant="secondary"
              onPress={() => changeText(EXAMPLE_RECIPE_TEXT)}
            />
          </ButtonRow>
        ) : (
          <View style={styles.footer}>
            <AppText
              variant="caption"
              color={text.length > MAX_TEXT_LENGTH ? 'danger' : 'muted'}
              style={styles.count}
            >
              {formatNumber(text.length)} of {MAX_LENGTH_TEXT} characters
            </AppText>
            <TextButton label="Clear" icon="close" onPress={clearText} />
          </View>
        )}
      </ScreenContent>
      <BottomBar>
        <Button label="Read recipe" isBusy={isReading} onPress={importText} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACE.md },
  field: { flexGrow: 1 },
  // A fixed basis makes long text scroll inside the field, so that its error stays in view.
  input: { flexGrow: 1, height: 120 },
  footer: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACE.sm },
  count: { flex: 1 },
});
