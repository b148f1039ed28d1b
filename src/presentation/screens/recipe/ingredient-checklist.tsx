import { Fragment, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DisplayOptions } from '@domain/recipe/display/adjust-amount';
import type { Group, Line } from '@domain/recipe/recipe-body';
import { useServices } from '@presentation/app/app-context';
import { AppText } from '@presentation/components/app-text';
import { Card, Divider } from '@presentation/components/card';
import { CheckboxMark } from '@presentation/components/checkbox-mark';
import { Icon } from '@presentation/components/icon';
import { Touchable } from '@presentation/components/touchable';
import { listMountedGroups, useMountedRowCount } from '@presentation/hooks/use-mounted-row-count';
import { SPACE } from '@presentation/theme/metrics';

import { LineDetails } from './line-details';

const ROW_BATCH_SIZE = 30;

interface IngredientChecklistProps {
  groups: readonly Group[];
  options: DisplayOptions;
}

export function IngredientChecklist({ groups, options }: IngredientChecklistProps): ReactElement {
  const { haptics } = useServices();
  // Lines, not ids, are kept, because both versions of a recipe use the same ids.
  const [checkedLines, setCheckedLines] = useState<readonly Line[]>([]);
  // Deferred, so that a scale or unit control paints before the lines that it changes.
  const deferredOptions = useDeferredValue(options);
  const mountedLineCount = useMountedRowCount(
    groups.flatMap(({ lines }) => lines).length,
    ROW_BATCH_SIZE,
  );

  function toggleLine(line: Line): void {
    haptics.playSelection();
    setCheckedLines((lines) =>
      lines.includes(line) ? lines.filter((other) => other !== line) : [...lines, line],
    );
  }

  return (
    <>
      {listMountedGroups(groups, mountedLineCount).map(({ group, lineCount }) => (
        <View key={group.id} style={styles.group}>
          {group.name !== '' && (
            <AppText role="heading" weight="bold">
              {group.name}
            </AppText>
          )}
          <Card isPadded={false}>
            {group.lines.slice(0, lineCount).map((line, index) => (
              <Fragment key={line.id}>
                {index > 0 && <Divider />}
                <ChecklistRow
                  line={line}
                  options={deferredOptions}
                  isChecked={checkedLines.includes(line)}
                  onToggle={toggleLine}
                />
              </Fragment>
            ))}
          </Card>
        </View>
      ))}
    </>
  );
}

interface ChecklistRowProps {
  line: Line;
  options: DisplayOptions;
  isChecked: boolean;
  onToggle: (line: Line) => void;
}

function ChecklistRow({ line, options, isChecked, onToggle }: ChecklistRowProps): ReactElement {
  const isLeftOut = line.state === 'replaced' && line.components.length === 0;
  if (isLeftOut) {
    return (
      <View style={styles.row}>
        <Icon name="remove-circle-outline" size={24} color="muted" />
        <LineDetails line={line} options={options} />
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onToggle(line)}
      style={styles.row}
    >
      <CheckboxMark isChecked={isChecked} />
      <LineDetails line={line} options={options} isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
  },
});
