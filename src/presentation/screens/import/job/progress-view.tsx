import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import type { ImportSource, ImportStage } from '@application/import/import-job';
import { Button } from '@presentation/components/button';
import { Card } from '@presentation/components/card';
import { BottomBar } from '@presentation/components/screen';
import { StateView } from '@presentation/components/state-view';
import { SPACE } from '@presentation/theme/metrics';

import { describeSource, SOURCE_ICONS } from './describe-source';
import { StageRow, type StageStatus } from './stage-row';
import type { RunningImport } from './use-import-job';

const STAGES: Record<ImportSource['kind'], ImportStage[]> = {
  link: ['fetching-page', 'finding-recipe', 'checking-lines'],
  images: ['reading-images', 'finding-recipe', 'checking-lines'],
  text: ['finding-recipe', 'checking-lines'],
};

const STAGE_LABELS: Record<ImportStage, string> = {
  'fetching-page': 'Opening the page',
  'reading-images': 'Reading the text',
  'finding-recipe': 'Finding the recipe',
  'checking-lines': 'Checking the amounts',
  done: 'Your recipe is ready',
};

function getStageLabel(
  stage: ImportStage,
  { source, progress: { imageIndex } }: RunningImport,
): string {
  const imageCount = source.kind === 'images' ? source.imageUris.length : 0;
  const isCountingPages = stage === 'reading-images' && imageCount > 1 && imageIndex !== undefined;
  return isCountingPages ? `Reading page ${imageIndex + 1} of ${imageCount}` : STAGE_LABELS[stage];
}

function getStageStatus(stageIndex: number, currentIndex: number): StageStatus {
  if (stageIndex === currentIndex) return 'in progress';
  return stageIndex < currentIndex ? 'done' : 'waiting';
}

interface ProgressViewProps {
  runningImport: RunningImport;
  onCancel: () => void;
}

export function ProgressView({ runningImport, onCancel }: ProgressViewProps): ReactElement {
  const { source, progress } = runningImport;
  const stages = STAGES[source.kind];
  const isDone = progress.stage === 'done';
  const currentIndex = isDone ? stages.length : stages.indexOf(progress.stage);
  const currentLabel = getStageLabel(progress.stage, runningImport);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(currentLabel);
  }, [currentLabel]);

  return (
    <>
      <StateView
        icon={SOURCE_ICONS[source.kind]}
        title={isDone ? currentLabel : 'Reading your recipe'}
        message={describeSource(source)}
      >
        <Card style={styles.stages}>
          {stages.map((stage, index) => (
            <StageRow
              key={stage}
              label={getStageLabel(stage, runningImport)}
              status={getStageStatus(index, currentIndex)}
            />
          ))}
        </Card>
      </StateView>
      <BottomBar>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ stages: { gap: SPACE.xs, paddingVertical: SPACE.md } });
