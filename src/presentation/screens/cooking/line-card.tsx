import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DisplayOptions } from '@domain/recipe/display/adjust-amount';
import type { Line } from '@domain/recipe/recipe-body';
import { Card, Divider } from '@presentation/components/card';
import { SectionHeading } from '@presentation/components/section-heading';
import { LineDetails } from '@presentation/screens/recipe/line-details';
import { SPACE } from '@presentation/theme/metrics';

interface LineCardProps {
  /** Empty for a card without a heading. */
  title: string;
  lines: readonly Line[];
  options: DisplayOptions;
}

export function LineCard({ title, lines, options }: LineCardProps): ReactElement {
  return (
    <>
      {title !== '' && <SectionHeading title={title} />}
      <Card isPadded={false}>
        {lines.map((line, index) => (
          <Fragment key={line.id}>
            {index > 0 && <Divider />}
            <View accessible style={styles.row}>
              <LineDetails line={line} options={options} isLarge />
            </View>
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 14, paddingVertical: SPACE.md },
});
