import type { ReactElement } from 'react';

import { TextField } from '@presentation/components/text-field';

interface FolderNameFieldProps {
  value: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
}

export function FolderNameField(props: FolderNameFieldProps): ReactElement {
  return (
    <TextField
      label="Folder name"
      placeholder="Weeknight, Baking, Lunchbox…"
      autoFocus
      autoCapitalize="sentences"
      enterKeyHint="done"
      submitBehavior="submit"
      {...props}
    />
  );
}
