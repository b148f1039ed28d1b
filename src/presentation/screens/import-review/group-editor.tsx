import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addLine, moveGroup, moveLine, removeGroup, renameGroup } from '@domain/draft/edit-body';
import { getGroupTitle, type Group, type Line } from '@domain/recipe/recipe-body';
import { formatCount } from '@domain/text/format-text';
import { useDraftStore, useServices, useStores } from '@presentation/app/app-context';
import { Card } from '@presentation/components/card';
import { FieldInput } from '@presentation/components/field-input';
import { IconButton } from '@presentation/components/icon-button';
import { useConfirmation } from '@presentation/components/sheet/confirm-sheet';
import { TextButton } from '@presentation/components/text-button';
import { TEXT_STYLES } from '@presentation/theme/typography';

import { useEditor, useFocusTarget } from './editor-context';
import { editorStyles } from './editor-styles';
import { LineEditor } from './line-editor';
import { listMoveActions } from './row-handle';
import { SortableList } from './sortable-list';

function renderLine({ item }: { item: Line }): ReactElement {
  return <LineEditor line={item} />;
}

interface GroupEditorProps {
  group: Group;
  /** How many of the group's lines are mounted so far; see `useMountedRowCount`. */
  mountedLineCount: number;
}

export function GroupEditor({ group, mountedLineCount }: GroupEditorProps): ReactElement {
  const { ids } = useServices();
  const stores = useStores();
  const editBody = useDraftStore((state) => state.editBody);
  const requestConfirmation = useConfirmation();
  const { openMenu, requestFocus, scrollRef } = useEditor();
  const nameRef = useFocusTarget(group.id);
  // `group` arrives one render late, which would move the cursor while typing.
  const [name, setName] = useState(group.name);
  const title = getGroupTitle(group);

  function changeName(nextName: string): void {
    setName(nextName);
    void editBody(renameGroup(group.id, nextName));
  }

  function appendLine(): void {
    const lineId = ids.createId();
    void editBody(addLine(group.id, lineId));
    requestFocus(lineId);
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed =
      group.lines.length === 0 ||
      (await requestConfirmation({
        title: `Remove ${title}?`,
        message: `This also removes its ${formatCount(group.lines.length, 'ingredient')}.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed) await editBody(removeGroup(group.id));
  }

  function openGroupMenu(): void {
    const groups = stores.draft.getState().draft?.body.groups ?? [];
    openMenu({
      title,
      actions: [
        { label: 'Rename', icon: 'create-outline', onSelect: () => requestFocus(group.id) },
        ...listMoveActions(groups, group.id, (offset) => editBody(moveGroup(group.id, offset))),
        {
          label: 'Remove group',
          icon: 'trash-outline',
          isDestructive: true,
          onSelect: confirmRemoval,
        },
      ],
    });
  }

  return (
    <Card style={editorStyles.card}>
      <View style={styles.header}>
        <FieldInput
          ref={nameRef}
          label="Group name"
          placeholder="Ingredients"
          value={name}
          onChangeText={changeName}
          multiline
          scrollEnabled={false}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          style={[editorStyles.plainInput, TEXT_STYLES.heading, styles.name]}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${title}`}
          variant="plain"
          onPress={openGroupMenu}
        />
      </View>
      <SortableList
        items={group.lines.slice(0, mountedLineCount)}
        renderItem={renderLine}
        moveItem={moveLine}
        scrollRef={scrollRef}
      />
      <TextButton
        label="Add ingredient"
        accessibilityLabel={`Add ingredient to ${title}`}
        icon="add"
        onPress={appendLine}
        style={editorStyles.addButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, minWidth: 0 },
});
