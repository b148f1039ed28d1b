import type { ReactElement } from 'react';
import { View } from 'react-native';

import { moveStep, removeStep, updateStep } from '@domain/draft/edit-body';
import type { Step } from '@domain/recipe/recipe-body';
import { useDraftStore, useStores } from '@presentation/app/app-context';
import { FieldInput } from '@presentation/components/field-input';
import { StepNumber } from '@presentation/components/recipe/step-number';
import { RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';
import { FONT_FAMILY } from '@presentation/theme/typography';

import { useEditor, useFocusTarget } from './editor-context';
import { editorStyles } from './editor-styles';
import { listMoveActions, RowHandle } from './row-handle';

export function StepEditor({ step }: { step: Step }): ReactElement {
  const styles = useStyles();
  const stores = useStores();
  const editBody = useDraftStore((state) => state.editBody);
  const { openMenu } = useEditor();
  const textRef = useFocusTarget(step.id);
  // The sortable list passes `step` on one render late, which would move the cursor while typing.
  const { text, sectionTitle } = useDraftStore(
    (state) => state.draft?.body.steps.find(({ id }) => id === step.id) ?? step,
  );

  function changeFields(changes: Partial<Step>): void {
    void editBody(updateStep(step.id, changes));
  }

  function moveThisStep(offset: number): void {
    void editBody(moveStep(step.id, offset));
  }

  function openStepMenu(): void {
    const steps = stores.draft.getState().draft?.body.steps ?? [];
    openMenu({
      title: `Step ${step.n}`,
      actions: [
        {
          label: sectionTitle === null ? 'Add a heading above' : 'Remove the heading',
          icon: 'text-outline',
          onSelect: () => changeFields({ sectionTitle: sectionTitle === null ? '' : null }),
        },
        ...listMoveActions(steps, step.id, moveThisStep),
        {
          label: 'Remove step',
          icon: 'trash-outline',
          isDestructive: true,
          onSelect: () => editBody(removeStep(step.id)),
        },
      ],
    });
  }

  return (
    <View style={styles.step}>
      {sectionTitle !== null && (
        <FieldInput
          label={`Heading above step ${step.n}`}
          placeholder="Heading"
          value={sectionTitle}
          onChangeText={(nextTitle) => changeFields({ sectionTitle: nextTitle })}
          enterKeyHint="done"
          style={[editorStyles.plainInput, styles.sectionTitle]}
        />
      )}
      <View style={styles.row}>
        <View style={styles.number}>
          <StepNumber number={step.n} />
        </View>
        <FieldInput
          ref={textRef}
          label={`Text of step ${step.n}`}
          placeholder="What to do"
          value={text}
          onChangeText={(nextText) => changeFields({ text: nextText })}
          multiline
          scrollEnabled={false}
          style={styles.text}
        />
        <RowHandle
          label={`Move or remove step ${step.n}`}
          onPress={openStepMenu}
          onMove={moveThisStep}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: {
    paddingLeft: SPACE.xs,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  number: { paddingTop: SPACE.sm, paddingRight: SPACE.sm },
  sectionTitle: { fontFamily: FONT_FAMILY.bold },
  text: { flex: 1, fontFamily: FONT_FAMILY.regular },
}));
