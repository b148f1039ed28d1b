import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Draft } from '@domain/draft/draft';
import { useDraftStore } from '@presentation/app/app-context';
import { AppText } from '@presentation/components/app-text';
import { Card, Divider } from '@presentation/components/card';
import { FieldInput } from '@presentation/components/field-input';
import { Icon } from '@presentation/components/icon';
import { Notice } from '@presentation/components/notice';
import { SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';
import { FONT_FAMILY, TEXT_STYLES } from '@presentation/theme/typography';

import { useFocusTarget } from './editor-context';
import { editorStyles } from './editor-styles';

export const SOURCE_LINK_ROW_ID = 'source-link';

interface DetailsCardProps extends Pick<Draft, 'title' | 'sourceUrl' | 'yieldText'> {
  /** True for a saved recipe, whose link never changes. */
  isLinkReadOnly: boolean;
  hasLinkError: boolean;
}

export function DetailsCard({
  title,
  sourceUrl,
  yieldText,
  isLinkReadOnly,
  hasLinkError,
}: DetailsCardProps): ReactElement {
  const styles = useStyles();
  const updateDraft = useDraftStore((state) => state.updateDraft);
  const linkRef = useFocusTarget(SOURCE_LINK_ROW_ID);
  return (
    <Card style={styles.card}>
      <AppText aria-hidden variant="caption" color="muted" style={styles.label}>
        Title
      </AppText>
      <FieldInput
        label="Title"
        placeholder="Name this recipe"
        value={title}
        onChangeText={(nextTitle) => updateDraft({ title: nextTitle })}
        multiline
        scrollEnabled={false}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        style={[editorStyles.plainInput, TEXT_STYLES.title, styles.title]}
      />
      <Divider />
      <View style={styles.row}>
        <Icon name="people-outline" size={18} color="muted" />
        <FieldInput
          label="Servings"
          placeholder="Servings (optional)"
          value={yieldText ?? ''}
          onChangeText={(text) => updateDraft({ yieldText: text || null })}
          enterKeyHint="done"
          style={[editorStyles.plainInput, styles.detail]}
        />
      </View>
      {(sourceUrl !== null || !isLinkReadOnly) && (
        <View style={styles.row}>
          <Icon
            name={isLinkReadOnly ? 'lock-closed-outline' : 'link-outline'}
            size={18}
            color="muted"
          />
          <FieldInput
            ref={linkRef}
            label="Source link"
            placeholder="Source link (optional)"
            value={sourceUrl ?? ''}
            onChangeText={(text) => updateDraft({ sourceUrl: text.trim() || null })}
            editable={!isLinkReadOnly}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            style={[editorStyles.plainInput, styles.detail]}
          />
        </View>
      )}
      {hasLinkError && (
        <View style={styles.error}>
          <Notice tone="danger" message="This isn't a web link. Correct it or leave it empty." />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingHorizontal: SPACE.sm, paddingTop: SPACE.md, paddingBottom: SPACE.xs + 2 },
  label: { paddingHorizontal: 7, paddingBottom: 2 },
  title: { marginBottom: SPACE.xs, paddingTop: SPACE.xs + 2, paddingBottom: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs + 2, paddingLeft: 7 },
  error: { marginTop: SPACE.sm, marginBottom: 2 },
  detail: { flex: 1, minWidth: 0, color: colors.text, fontFamily: FONT_FAMILY.regular },
}));
