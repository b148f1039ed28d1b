import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Preferences } from '@domain/diet/preferences';
import type { Draft } from '@domain/draft/draft';
import type { Line, Step } from '@domain/recipe/recipe-body';
import { Button } from '@presentation/components/button';
import { SafetyBanner } from '@presentation/components/recipe/safety-banner';
import { BottomBar } from '@presentation/components/screen';
import { SectionHeading } from '@presentation/components/section-heading';
import { useSheetState } from '@presentation/components/sheet/use-sheet-state';
import { SaveDraftSheet } from '@presentation/screens/folder-picker/save-draft-sheet';
import { VirtualList } from '@presentation/components/virtual-list';
import { PAGE_MARGIN, SPACE } from '@presentation/theme/metrics';

import { ColumnHeadings, LineRow } from './line-row';
import { OptionSheet, type LineOptions } from './option-sheet';
import { findNextReviewIndex, listReviewRows, type ReviewRow } from './review-rows';
import { ReviewCounts, ReviewIntro } from './review-summary';
import { StepEditSheet } from './step-edit-sheet';
import { StepRow } from './step-row';
import { useConversion } from './use-conversion';

interface ConvertedRecipeProps extends Pick<Draft, 'title' | 'body' | 'overrides'> {
  preferences: Preferences;
  /** False while `preferences` lags behind the user's latest change. */
  canSave: boolean;
}

export function ConvertedRecipe({
  title,
  body,
  overrides,
  preferences,
  canSave,
}: ConvertedRecipeProps): ReactElement {
  const { reviewed, getLineOptions, chooseForLine, chooseForStep } = useConversion(
    title,
    body,
    overrides,
    preferences,
  );
  const rows = listReviewRows(reviewed);

  const [isSaveVisible, setIsSaveVisible] = useState(false);
  const { open: openOptionSheet, ...optionSheet } = useSheetState<LineOptions>();
  const { open: openStepSheet, subject: editedStep, ...stepSheet } = useSheetState<Step>();

  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<ReviewRow>>(null);
  const reviewIndexRef = useRef(-1);

  function showNextReviewItem(): void {
    const index = findNextReviewIndex(rows, reviewIndexRef.current);
    reviewIndexRef.current = index;
    void listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  }

  function showLineOptions(line: Line): void {
    openOptionSheet(getLineOptions(line));
  }

  function renderRow({ item: row }: { item: ReviewRow }): ReactElement {
    switch (row.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <SectionHeading title={row.title} />
          </View>
        );
      case 'columns':
        return <ColumnHeadings />;
      case 'line':
        return <LineRow line={row.line} isLast={row.isLast} onPress={showLineOptions} />;
      case 'step':
        return (
          <StepRow
            step={row.step}
            override={overrides.steps[row.key]}
            onEdit={openStepSheet}
            onChoose={chooseForStep}
          />
        );
    }
  }

  return (
    <>
      <ReviewCounts reviewed={reviewed} onShowNextItem={showNextReviewItem} />
      <VirtualList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListHeaderComponent={
          <ReviewIntro title={title} reviewed={reviewed} preferences={preferences} />
        }
        contentContainerStyle={styles.content}
      />
      <SafetyBanner />
      <BottomBar>
        <Button label="Save" onPress={() => setIsSaveVisible(true)} />
      </BottomBar>

      {optionSheet.subject && (
        <OptionSheet
          key={optionSheet.subject.line.id}
          {...optionSheet.subject}
          preferences={preferences}
          isVisible={optionSheet.isVisible}
          onChoose={chooseForLine}
          onClose={optionSheet.close}
        />
      )}
      {editedStep && (
        <StepEditSheet
          key={`${editedStep.id}:${editedStep.text}`}
          step={editedStep}
          isVisible={stepSheet.isVisible}
          onSubmit={(text) => chooseForStep(editedStep, { kind: 'edit', text })}
          onClose={stepSheet.close}
        />
      )}
      <SaveDraftSheet
        isVisible={isSaveVisible && canSave}
        reviewed={reviewed}
        onClose={() => setIsSaveVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: PAGE_MARGIN },
  heading: { paddingTop: SPACE.md, paddingBottom: SPACE.sm + 2 },
});
