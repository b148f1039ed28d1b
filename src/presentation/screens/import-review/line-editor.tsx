import { useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';

import { moveLine, updateLine } from '@domain/draft/edit-body';
import { getLineFields, parseLineFields, type LineFields } from '@domain/import/line/line-fields';
import type { Line } from '@domain/recipe/recipe-body';
import { useDraftStore } from '@presentation/app/app-context';
import { AppText } from '@presentation/components/app-text';
import { FieldInput } from '@presentation/components/field-input';
import { Icon } from '@presentation/components/icon';
import { RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles, useTheme } from '@presentation/theme/theme';
import { FONT_FAMILY } from '@presentation/theme/typography';

import { useFocusTarget } from './editor-context';
import { RowHandle } from './row-handle';
import { useLineMenu } from './use-line-menu';

const CHARACTER_WIDTH = 8.4;
const FIELD_PADDING = 21;
const MAX_SHOWN_CHARACTERS = 8;
/** A fraction character is half as wide again as a digit. */
const FRACTION_PATTERN = /[¼-¾⅐-⅞]/g;

/** Sizes a short field to its text, since a single-line input does not grow by itself. */
function getFieldWidth(text: string, minCharacterCount: number, fontScale: number): number {
  const fractionCount = text.match(FRACTION_PATTERN)?.length ?? 0;
  const textLength = text.length + fractionCount / 2;
  const characterCount = Math.min(Math.max(textLength, minCharacterCount), MAX_SHOWN_CHARACTERS);
  return characterCount * CHARACTER_WIDTH * fontScale + FIELD_PADDING;
}

export function LineEditor({ line }: { line: Line }): ReactElement {
  const styles = useStyles();
  const { fontScale, isCompact } = useTheme();
  const editBody = useDraftStore((state) => state.editBody);
  const openLineMenu = useLineMenu();
  const quantityRef = useFocusTarget(line.id);
  const unitRef = useRef<TextInput>(null);
  const nameRef = useRef<TextInput>(null);
  // The inputs show the text as typed; the draft holds its parsed form.
  const [fields, setFields] = useState(() => getLineFields(line));
  const [hasNoteField, setHasNoteField] = useState(fields.note !== '');

  const isUnsure = line.parseWarning !== null;
  const inputStyle = isUnsure && styles.unsureInput;
  const lineName = line.name || 'new ingredient';

  function changeFields(changes: Partial<LineFields>): void {
    const nextFields = { ...fields, ...changes };
    setFields(nextFields);
    void editBody(updateLine(line.id, parseLineFields(nextFields, line)));
  }

  function openMenu(): void {
    const addNote = (): void => setHasNoteField(true);
    openLineMenu(
      line,
      hasNoteField ? [] : [{ label: 'Add a note', icon: 'create-outline', onSelect: addNote }],
    );
  }

  return (
    <View style={[styles.line, isUnsure && styles.unsureLine]}>
      <View style={styles.fields}>
        <FieldInput
          ref={quantityRef}
          label={`Quantity of ${lineName}`}
          placeholder={line.raw === '' ? 'Qty' : ''}
          value={fields.quantity}
          onChangeText={(quantity) => changeFields({ quantity })}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => unitRef.current?.focus()}
          style={[inputStyle, { width: getFieldWidth(fields.quantity, 3, fontScale) }]}
        />
        <FieldInput
          ref={unitRef}
          label={`Unit of ${lineName}`}
          placeholder={line.name === '' ? 'Unit' : ''}
          value={fields.unit}
          onChangeText={(unit) => changeFields({ unit })}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => nameRef.current?.focus()}
          style={[
            inputStyle,
            { width: getFieldWidth(fields.unit, isCompact ? 4.5 : 6, fontScale) },
          ]}
        />
        <FieldInput
          ref={nameRef}
          label={`Name of ${lineName}`}
          placeholder="Ingredient"
          value={fields.name}
          onChangeText={(name) => changeFields({ name })}
          multiline
          scrollEnabled={false}
          autoCapitalize="none"
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          style={[inputStyle, styles.name, { width: 92 * fontScale }]}
        />
        {hasNoteField && (
          <View style={styles.noteRow}>
            <Icon name="return-down-forward" size={16} color="muted" />
            <FieldInput
              label={`Note for ${lineName}`}
              placeholder="Note, such as “softened”"
              value={fields.note}
              onChangeText={(note) => changeFields({ note })}
              multiline
              scrollEnabled={false}
              autoCapitalize="none"
              enterKeyHint="done"
              submitBehavior="blurAndSubmit"
              style={styles.note}
            />
          </View>
        )}
        {isUnsure && (
          <AppText variant="caption" weight="semibold" color="warning" style={styles.warning}>
            {line.parseWarning}
          </AppText>
        )}
      </View>
      <RowHandle
        label={`Move or remove ${lineName}`}
        onPress={openMenu}
        onMove={(offset) => editBody(moveLine(line.id, offset))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  unsureLine: {
    marginVertical: 2,
    paddingVertical: 5,
    borderColor: colors.warningBorder,
    backgroundColor: colors.warningSoft,
  },
  fields: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 5 },
  unsureInput: { backgroundColor: colors.surface },
  name: { flexGrow: 1 },
  noteRow: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -5,
    paddingLeft: SPACE.sm + 2,
  },
  note: {
    flex: 1,
    backgroundColor: 'transparent',
    color: colors.muted,
    fontFamily: FONT_FAMILY.regular,
  },
  warning: { width: '100%', paddingHorizontal: SPACE.xs, paddingBottom: 2 },
}));
