import {
  convertLineToGroup,
  moveLine,
  moveLineToGroup,
  removeLine,
  updateLine,
} from '@domain/draft/edit-body';
import { getGroupTitle, type Line } from '@domain/recipe/recipe-body';
import { useServices, useStores } from '@presentation/app/app-context';
import type { SheetAction } from '@presentation/components/sheet/action-sheet';

import { useEditor } from './editor-context';
import { listMoveActions } from './row-handle';

/** Returns the function that opens a line's menu, which starts with `firstActions`. */
export function useLineMenu(): (line: Line, firstActions: SheetAction[]) => void {
  const { ids } = useServices();
  const stores = useStores();
  const { openMenu } = useEditor();

  return (line, firstActions) => {
    const { draft, editBody } = stores.draft.getState();
    const groups = draft?.body.groups ?? [];
    const ownGroup = groups.find(({ lines }) => lines.some(({ id }) => id === line.id));
    const actions = [...firstActions];
    if (line.parseWarning !== null) {
      actions.push({
        label: 'This line is right',
        icon: 'checkmark',
        onSelect: () => editBody(updateLine(line.id, { ...line, parseWarning: null })),
      });
    }
    actions.push(
      ...listMoveActions(ownGroup?.lines ?? [], line.id, (offset) =>
        editBody(moveLine(line.id, offset)),
      ),
    );
    if (line.qty === null && line.raw !== '') {
      actions.push({
        label: 'Make this a group heading',
        icon: 'text-outline',
        onSelect: () => editBody(convertLineToGroup(line.id, ids.createId())),
      });
    }
    for (const group of groups.filter((candidate) => candidate !== ownGroup)) {
      actions.push({
        label: `Move to ${getGroupTitle(group)}`,
        icon: 'return-down-forward',
        onSelect: () => editBody(moveLineToGroup(line.id, group.id)),
      });
    }
    actions.push({
      label: 'Remove ingredient',
      icon: 'trash-outline',
      isDestructive: true,
      onSelect: () => editBody(removeLine(line.id)),
    });
    openMenu({ title: line.raw || 'New ingredient', actions });
  };
}
