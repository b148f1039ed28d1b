import { moveLine, moveLineToGroup, removeLine, updateLine } from '@domain/draft/edit-body';
import { getGroupTitle, type Line } from '@domain/recipe/recipe-body';
import { useStores } from '@presentation/app/app-context';
import type { SheetAction } from '@presentation/components/sheet/action-sheet';

import { useEditor } from './editor-context';
import { listMoveActions } from './row-handle';

/** Returns the function that opens a line's menu, which starts with `firstActions`. */
export function useLineMenu(): (line: Line, firstActions: SheetAction[]) => void {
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
