import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { removeBlankRows, type Draft } from '@domain/draft/draft';
import { normalizeLink } from '@domain/import/link/normalize-link';
import { getLines } from '@domain/recipe/recipe-body';
import { formatCount } from '@domain/text/format-text';
import { useDraftStore } from '@presentation/app/app-context';
import { StackHeader } from '@presentation/components/header';
import { Notice } from '@presentation/components/notice';
import { Screen } from '@presentation/components/screen';
import { ActionSheet } from '@presentation/components/sheet/action-sheet';
import { useSheetState } from '@presentation/components/sheet/use-sheet-state';
import { TextButton } from '@presentation/components/text-button';
import { showToast } from '@presentation/components/toast';
import { Touchable } from '@presentation/components/touchable';
import { useDisplayedDraft } from '@presentation/hooks/use-displayed-draft';
import { PAGE_MARGIN, SPACE } from '@presentation/theme/metrics';

import { BodyEditor } from './body-editor';
import { DetailsCard, SOURCE_LINK_ROW_ID } from './details-card';
import { EditorContext, FocusRequestContext, type RowMenu } from './editor-context';
import { ReviewActions } from './review-actions';
import { useDiscardGuard } from './use-discard-guard';

/** Leaves room above the keyboard for a line's warning. */
const KEYBOARD_CLEARANCE = 64;

export function ImportReviewScreen(): ReactElement {
  const navigation = useNavigation();
  const draft = useDisplayedDraft();
  const isEditing = Boolean(draft?.editingRecipeId);
  useDiscardGuard();
  return (
    <Screen>
      <StackHeader title={isEditing ? 'Edit the recipe' : 'Check the recipe'}>
        {isEditing && <TextButton label="Cancel" onPress={() => navigation.goBack()} />}
      </StackHeader>
      {draft && <DraftEditor draft={draft} />}
    </Screen>
  );
}

function DraftEditor({ draft }: { draft: Draft }): ReactElement {
  const updateDraft = useDraftStore((state) => state.updateDraft);
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const {
    subject: menu,
    isVisible: isMenuVisible,
    open: openMenu,
    close: closeMenu,
  } = useSheetState<RowMenu>();
  const [focusRowId, requestFocus] = useState<string | null>(null);
  const [rejectedLink, setRejectedLink] = useState<string | null>(null);
  const unsureLines = getLines(draft.body).filter((line) => line.parseWarning !== null);

  function validateDraft(): boolean {
    Keyboard.dismiss();
    if (removeBlankRows(draft.body).groups.length === 0) {
      showToast('error', 'Add at least one ingredient first.');
      return false;
    }
    if (draft.sourceUrl === null || draft.editingRecipeId !== null) return true;
    const link = normalizeLink(draft.sourceUrl);
    if (link.isOk) {
      void updateDraft({ sourceUrl: link.value });
    } else {
      setRejectedLink(draft.sourceUrl);
      requestFocus(SOURCE_LINK_ROW_ID);
    }
    return link.isOk;
  }

  return (
    <EditorContext value={{ scrollRef, openMenu, requestFocus }}>
      <FocusRequestContext value={focusRowId}>
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={styles.content}
        >
          <DetailsCard
            title={draft.title}
            sourceUrl={draft.sourceUrl}
            yieldText={draft.yieldText}
            isLinkReadOnly={draft.editingRecipeId !== null}
            hasLinkError={rejectedLink !== null && rejectedLink === draft.sourceUrl}
          />
          {unsureLines.length > 0 && (
            <Touchable
              onPress={() => requestFocus(unsureLines[0]?.id ?? null)}
              style={styles.notice}
            >
              <Notice
                tone="warning"
                message={`${formatCount(unsureLines.length, 'line')} may have been misread. Tap to check.`}
              />
            </Touchable>
          )}
          <BodyEditor body={draft.body} />
        </KeyboardAwareScrollView>
      </FocusRequestContext>
      <ReviewActions hasOwnPreferences={draft.preferences !== null} validateDraft={validateDraft} />
      {menu && <ActionSheet {...menu} isVisible={isMenuVisible} onClose={closeMenu} />}
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACE.xl },
  notice: { justifyContent: 'center' },
});
