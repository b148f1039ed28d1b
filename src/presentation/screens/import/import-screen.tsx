import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card, Divider } from '@presentation/components/card';
import { TabHeader } from '@presentation/components/header';
import { ListRow } from '@presentation/components/list-row';
import { Screen, ScreenContent } from '@presentation/components/screen';
import { SectionHeading } from '@presentation/components/section-heading';
import { IconTile } from '@presentation/components/tile';

import { DraftCard } from './draft-card';
import { LeadCard } from './lead-card';
import { SharedInRow } from './shared-in-row';

export function ImportScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader title="Import" />
      <ScreenContent>
        <LeadCard
          title="Bring a recipe you already love"
          message="It's adapted on your phone and stays there."
          emoji="🥘"
        />
        <DraftCard />
        <SectionHeading title="Add from" />
        <Card isPadded={false}>
          <ListRow
            title="Camera"
            subtitle="A cookbook or recipe card"
            leading={<IconTile icon="camera-outline" />}
            onPress={() => navigation.navigate('CameraImport')}
          />
          <Divider />
          <ListRow
            title="Screenshot"
            subtitle="Images from your photos"
            leading={<IconTile icon="image-outline" />}
            onPress={() => navigation.navigate('ScreenshotImport')}
          />
          <Divider />
          <ListRow
            title="Paste text"
            subtitle="A note, message or email"
            leading={<IconTile icon="clipboard-outline" />}
            onPress={() => navigation.navigate('PasteText')}
          />
          <Divider />
          <ListRow
            title="Link"
            subtitle="A recipe website"
            leading={<IconTile icon="link-outline" />}
            onPress={() => navigation.navigate('LinkImport')}
          />
          <Divider />
          <SharedInRow />
        </Card>
      </ScreenContent>
    </Screen>
  );
}
