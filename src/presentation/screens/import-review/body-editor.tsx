import { useNavigation } from '@react-navigation/native';
import { Fragment, useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { addGroup, addStep, moveStep, type BodyEdit } from '@domain/draft/edit-body';
import { getLines, type RecipeBody, type Step } from '@domain/recipe/recipe-body';
import { useDraftStore, useServices } from '@presentation/app/app-context';
import { Card } from '@presentation/components/card';
import { SectionHeading } from '@presentation/components/section-heading';
import { TextButton } from '@presentation/components/text-button';
import { listMountedGroups, useMountedRowCount } from '@presentation/hooks/use-mounted-row-count';
import { SPACE } from '@presentation/theme/metrics';

import { useEditor } from './editor-context';
import { editorStyles } from './editor-styles';
import { GroupEditor } from './group-editor';
import { GroupOrderSheet } from './group-order-sheet';
import { SortableList } from './sortable-list';
import { StepEditor } from './step-editor';
import { UnsureLinesNotice } from './unsure-lines-notice';

/** Draggable rows cannot be virtualized, and mounting more at once would delay a keystroke. */
const ROW_BATCH_SIZE = 6;

function renderStep({ item }: { item: Step }): ReactElement {
  return <StepEditor step={item} />;
}

/** On iOS a drag sticks in a list whose screen was covered, so the lists remount on return. */
function useSortableKey(): number {
  const navigation = useNavigation();
  const [returnCount, setReturnCount] = useState(0);

  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    let blurCount = 0;
    const removeBlurListener = navigation.addListener('blur', () => (blurCount += 1));
    const removeFocusListener = navigation.addListener('focus', () => setReturnCount(blurCount));
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [navigation]);

  return returnCount;
}

export function BodyEditor({ body }: { body: RecipeBody }): ReactElement {
  const { ids } = useServices();
  const editBody = useDraftStore((state) => state.editBody);
  const { requestFocus, scrollRef } = useEditor();
  const [isReordering, setIsReordering] = useState(false);
  const sortableKey = useSortableKey();
  const lines = getLines(body);
  const lineCount = lines.length;
  const mountedRowCount = useMountedRowCount(lineCount + body.steps.length, ROW_BATCH_SIZE);

  function appendRow(addRow: (rowId: string) => BodyEdit): void {
    const rowId = ids.createId();
    void editBody(addRow(rowId));
    requestFocus(rowId);
  }

  return (
    <Fragment key={sortableKey}>
      <UnsureLinesNotice lines={lines} />
      {listMountedGroups(body.groups, mountedRowCount).map((mounted) => (
        <GroupEditor
          key={mounted.group.id}
          group={mounted.group}
          mountedLineCount={mounted.lineCount}
        />
      ))}
      {mountedRowCount >= lineCount && (
        <>
          <View style={styles.groupActions}>
            <TextButton label="Add group" icon="add" onPress={() => appendRow(addGroup)} />
            {body.groups.length > 1 && (
              <TextButton
                label="Reorder groups"
                icon="swap-vertical"
                onPress={() => setIsReordering(true)}
              />
            )}
          </View>
          <SectionHeading title={`Directions · ${body.steps.length}`} />
          <Card style={editorStyles.card}>
            <SortableList
              items={body.steps.slice(0, mountedRowCount - lineCount)}
              renderItem={renderStep}
              moveItem={moveStep}
              scrollRef={scrollRef}
            />
            <TextButton
              label="Add step"
              icon="add"
              onPress={() => appendRow(addStep)}
              style={editorStyles.addButton}
            />
          </Card>
        </>
      )}
      <GroupOrderSheet
        groups={body.groups}
        isVisible={isReordering}
        onClose={() => setIsReordering(false)}
      />
    </Fragment>
  );
}

const styles = StyleSheet.create({
  groupActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -SPACE.sm,
    paddingHorizontal: SPACE.lg - 1,
  },
});
