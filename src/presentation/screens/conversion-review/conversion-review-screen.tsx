import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Draft } from '@domain/draft/draft';
import type { Line, Step } from '@domain/recipe/recipe-body';
import { useDraftStore, usePreferencesStore } from '@presentation/app/app-context';
import { Button } from '@presentation/components/button';
import { StackHeader } from '@presentation/components/header';
import { PreferencesChip } from '@presentation/components/preferences/preferences-chip';
import { PreferencesSheet } from '@presentation/components/preferences/preferences-sheet';
import { SafetyBanner } from '@presentation/components/recipe/safety-banner';
import { BottomBar, Screen } from '@presentation/components/screen';
import { SectionHeading } from '@presentation/components/section-heading';
import { useSheetState } from '@presentation/components/sheet/use-sheet-state';
import { useDisplayedDraft } from '@presentation/hooks/use-displayed-draft';
import { SaveDraftSheet } from '@presentation/screens/folder-picker/save-draft-sheet';
import { PAGE_MARGIN, SPACE } from '@presentation/theme/metrics';

import { ColumnHeadings, LineRow } from './line-row';
import { OptionSheet, type LineOptions } from './option-sheet';
import { findNextReviewIndex, listReviewRows, type ReviewRow } from './review-rows';
import { ReviewCounts, ReviewIntro } from './review-summary';
import { StepEditSheet } from './step-edit-sheet';
import { StepRow } from './step-row';
import { useConversion } from './use-conversion';

export function ConversionReviewScreen(): ReactElement {
  const draft = useDisplayedDraft();
  return <Screen>{draft && <ConversionReview draft={draft} />}</Screen>;
}

function ConversionReview({ draft }: { draft: Draft }): ReactElement {
  const updateDraft = useDraftStore((state) => state.updateDraft);
  const defaultPreferences = usePreferencesStore((state) => state.preferences);
  const preferences = draft.preferences ?? defaultPreferences;
  const { reviewed, isStale, getLineOptions, chooseForLine, chooseForStep } = useConversion(
    draft,
    preferences,
  );
  const rows = listReviewRows(reviewed);
  const stepOverrides = draft.overrides.steps;

  const [openSheet, setOpenSheet] = useState<'preferences' | 'save' | null>(null);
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
            override={stepOverrides[row.key]}
            onEdit={openStepSheet}
            onChoose={chooseForStep}
          />
        );
    }
  }

  return (
    <>
      <StackHeader title="Review swaps">
        <PreferencesChip preferences={preferences} onPress={() => setOpenSheet('preferences')} />
      </StackHeader>
      <ReviewCounts reviewed={reviewed} onShowNextItem={showNextReviewItem} />
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListHeaderComponent={
          <ReviewIntro title={draft.title} reviewed={reviewed} preferences={preferences} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <BottomBar>
        <SafetyBanner />
        <Button label="Save" onPress={() => setOpenSheet('save')} />
      </BottomBar>

      <PreferencesSheet
        isVisible={openSheet === 'preferences'}
        subtitle="For this recipe only. Your defaults stay as they are."
        preferences={preferences}
        onChange={(nextPreferences) => updateDraft({ preferences: nextPreferences })}
        onClose={() => setOpenSheet(null)}
      />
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
        isVisible={openSheet === 'save' && !isStale}
        reviewed={reviewed}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACE.lg },
  heading: { paddingTop: SPACE.md, paddingBottom: SPACE.sm + 2 },
});
