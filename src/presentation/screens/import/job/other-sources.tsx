import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card, Divider } from '@presentation/components/card';
import { ListRow } from '@presentation/components/list-row';
import { SectionHeading } from '@presentation/components/section-heading';
import { IconTile } from '@presentation/components/tile';

import { BrowserTip } from '../browser-tip';

/** The ways on from a site that could not be read. */
export function OtherSources(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title="Try another way" />
      <Card isPadded={false}>
        <ListRow
          title="Paste text"
          subtitle="Copy it from the page"
          leading={<IconTile icon="clipboard-outline" />}
          onPress={() => navigation.dispatch(StackActions.replace('PasteText'))}
        />
        <Divider />
        <ListRow
          title="Screenshot"
          subtitle="Use pictures of the page"
          leading={<IconTile icon="image-outline" />}
          onPress={() => navigation.dispatch(StackActions.replace('ScreenshotImport'))}
        />
      </Card>
      <BrowserTip />
    </>
  );
}
