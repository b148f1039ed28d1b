import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { removeBlankRows } from '@domain/draft/draft';
import { normalizeLink } from '@domain/import/link/normalize-link';
import { useStores } from '@presentation/app/app-context';
import { StackHeader } from '@presentation/components/header';
import { Screen } from '@presentation/components/screen';
import { ActionSheet } from '@presentation/components/sheet/action-sheet';
import { useSheetState } from '@presentation/components/sheet/use-sheet-state';
import { TextButton } from '@presentation/components/text-button';
import { showToast } from '@presentation/components/toast';
import { useDisplayedDraft } from '@presentation/hooks/use-displayed-draft';
import { PAGE_MARGIN, SPACE } from '@presentation/theme/metrics';

import { BodyEditor } from './body-editor';
import { DetailsCard, SOURCE_LINK_ROW_ID } from './details-card';
import { EditorContext, FocusRequestContext, type RowMenu } from './editor-context';
import { ReviewActions } from './review-actions';
import { useDiscardGuard } from './use-discard-guard';
import { useLookupTablePreload } from './use-lookup-table-preload';

/** Leaves room above the keyboard for a line's warning. */
const KEYBOARD_CLEARANCE = 64;

/** Only the header and the fields subscribe to the draft, so that a keystroke renders little. */
export function ImportReviewScreen(): ReactElement {
  const stores = useStores();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const {
    subject: menu,
    isVisible: isMenuVisible,
    open: openMenu,
    close: closeMenu,
  } = useSheetState<RowMenu>();
  const [focusRowId, requestFocus] = useState<string | null>(null);
  const [rejectedLink, setRejectedLink] = useState<string | null>(null);
  useDiscardGuard();
  useLookupTablePreload();

  function validateDraft(): boolean {
    const { draft, updateDraft } = stores.draft.getState();
    Keyboard.dismiss();
    if (!draft || removeBlankRows(draft.body).groups.length === 0) {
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
    <Screen>
      <ReviewHeader />
      <EditorContext value={{ scrollRef, openMenu, requestFocus }}>
        <FocusRequestContext value={focusRowId}>
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={styles.content}
          >
            <DraftFields rejectedLink={rejectedLink} />
          </KeyboardAwareScrollView>
        </FocusRequestContext>
      </EditorContext>
      <ReviewActions validateDraft={validateDraft} />
      {menu && <ActionSheet {...menu} isVisible={isMenuVisible} onClose={closeMenu} />}
    </Screen>
  );
}

function ReviewHeader(): ReactElement {
  const navigation = useNavigation();
  const isEditing = Boolean(useDisplayedDraft()?.editingRecipeId);
  return (
    <StackHeader title={isEditing ? 'Edit the recipe' : 'Check the recipe'}>
      {isEditing && <TextButton label="Cancel" onPress={() => navigation.goBack()} />}
    </StackHeader>
  );
}

function DraftFields({ rejectedLink }: { rejectedLink: string | null }): ReactElement | null {
  const draft = useDisplayedDraft();
  // Each input shows its own text at once, so the lists around it can follow after the paint.
  const body = useDeferredValue(draft?.body);
  if (!draft || !body) return null;
  return (
    <>
      <DetailsCard
        title={draft.title}
        sourceUrl={draft.sourceUrl}
        yieldText={draft.yieldText}
        isLinkReadOnly={draft.editingRecipeId !== null}
        hasLinkError={rejectedLink !== null && rejectedLink === draft.sourceUrl}
      />
      <BodyEditor body={body} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACE.xl },
});
