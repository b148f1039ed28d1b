import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { normalizeLink } from '@domain/import/link/normalize-link';
import { useImportStore, useServices } from '@presentation/app/app-context';
import { Button, ButtonRow } from '@presentation/components/button';
import { BottomBar, ScreenContent } from '@presentation/components/screen';
import { TextField } from '@presentation/components/text-field';
import { InstructionList } from '@presentation/screens/import/instruction-list';
import { OtherSources } from '@presentation/screens/import/job/other-sources';

const INPUT_ERROR_MESSAGES = {
  'empty-clipboard': "There's no link to paste. Copy one first, and allow pasting if asked.",
  'no-link': 'Enter a web link, like example.com/carrot-cake.',
  'unsupported-scheme': 'Only web links can be read. Use one that starts with https://.',
};

const INSTRUCTIONS = [
  'Open the recipe in your browser.',
  'Copy its address.',
  'Paste it here. Only that page is downloaded, without cookies.',
];

interface LinkFormProps {
  failureMessage: string | null;
  isSiteUnreadable: boolean;
  onEdit: () => void;
  onSubmit: (url: string) => void;
}

export function LinkForm({
  failureMessage,
  isSiteUnreadable,
  onEdit,
  onSubmit,
}: LinkFormProps): ReactElement {
  const { clipboard } = useServices();
  const typedLink = useImportStore((state) => state.typedLink);
  const setTypedLink = useImportStore((state) => state.setTypedLink);
  const [inputError, setInputError] = useState<keyof typeof INPUT_ERROR_MESSAGES | null>(null);

  function changeLink(text: string): void {
    setTypedLink(text);
    setInputError(null);
    onEdit();
  }

  async function pasteLink(): Promise<void> {
    const text = (await clipboard.readText().catch(() => '')).trim();
    // A single-line input drops line breaks, which would join the link to the next word.
    if (text === '') setInputError('empty-clipboard');
    else changeLink(text.replace(/\s+/g, ' '));
  }

  function submitLink(): void {
    const url = normalizeLink(typedLink);
    setInputError(url.isOk ? null : url.reason);
    if (!url.isOk) return;
    Keyboard.dismiss();
    onSubmit(url.value);
  }

  return (
    <>
      <ScreenContent>
        <TextField
          label="Recipe link"
          placeholder="example.com/carrot-cake"
          value={typedLink}
          onChangeText={changeLink}
          onSubmitEditing={submitLink}
          error={inputError ? INPUT_ERROR_MESSAGES[inputError] : failureMessage}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ButtonRow>
          <Button
            label="Paste link"
            icon="clipboard-outline"
            variant="secondary"
            onPress={pasteLink}
          />
          {typedLink !== '' && (
            <Button label="Clear" icon="close" variant="secondary" onPress={() => changeLink('')} />
          )}
        </ButtonRow>
        {isSiteUnreadable ? (
          <OtherSources />
        ) : (
          <InstructionList title="How it works" instructions={INSTRUCTIONS} />
        )}
      </ScreenContent>
      <BottomBar>
        <Button
          label={failureMessage === null ? 'Read recipe' : 'Try again'}
          onPress={submitLink}
        />
      </BottomBar>
    </>
  );
}
