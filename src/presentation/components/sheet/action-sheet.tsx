import { Fragment, useRef, type ReactElement } from 'react';

import { Card, Divider } from '../card';
import type { IconName } from '../icon';
import { ListRow } from '../list-row';
import { IconTile } from '../tile';
import { Sheet } from './sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  /** Runs after the sheet has left the screen, so it may open another. */
  onSelect: () => void;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const selectedActionRef = useRef<SheetAction | null>(null);

  function selectAction(action: SheetAction): void {
    selectedActionRef.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction(): void {
    const action = selectedActionRef.current;
    selectedActionRef.current = null;
    action?.onSelect();
  }

  return (
    <Sheet {...sheetProps} onDismissed={runSelectedAction}>
      <Card isPadded={false}>
        {actions.map((action, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <ListRow
              title={action.label}
              subtitle={action.description}
              titleColor={action.isDestructive ? 'danger' : 'text'}
              leading={
                <IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'primary'} />
              }
              trailing={null}
              onPress={() => selectAction(action)}
            />
          </Fragment>
        ))}
      </Card>
    </Sheet>
  );
}
