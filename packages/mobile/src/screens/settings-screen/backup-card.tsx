import { BackupError } from '@kleisma/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { CardHeading } from '../../components/card-heading';
import { useStudio } from '../../hooks/use-studio';
import { useToast } from '../../hooks/use-toast';
import { useBackUp } from './use-back-up';
import { useRestore } from './use-restore';

type TaskName = 'backUp' | 'restore';

export function BackupCard(): ReactElement {
  const { t } = useTranslation('backup');
  const scaleCount = useStudio((data) => data.userScales.size);
  const patternCount = useStudio((data) => data.patterns.size);
  const showToast = useToast();
  const tasks = { backUp: useBackUp(), restore: useRestore() };
  const [runningTaskName, setRunningTaskName] = useState<TaskName | null>(null);

  async function runTask(taskName: TaskName): Promise<void> {
    setRunningTaskName(taskName);
    // A large library blocks the JavaScript thread, so the busy state is rendered first.
    await new Promise((resolve) => setTimeout(resolve));
    try {
      await tasks[taskName]();
    } catch (error) {
      const message =
        error instanceof BackupError
          ? t(`errors.${error.code}`, error.values)
          : t(`errors.${taskName}Failed`);
      showToast(message, 'error');
    }
    setRunningTaskName(null);
  }

  return (
    <Card className="gap-3 p-3.5">
      <CardHeading
        icon="archive"
        title={t('card.title')}
        description={t('card.contents', {
          scales: t('scaleCount', { count: scaleCount }),
          patterns: t('patternCount', { count: patternCount }),
        })}
      />
      <AppText size="detail" color="detailText">
        {t('card.description')}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="primary"
          size="large"
          icon="share"
          label={t(runningTaskName === 'backUp' ? 'card.backingUp' : 'card.backUp')}
          disabled={runningTaskName !== null}
          onPress={() => runTask('backUp')}
          className="grow"
        />
        <Button
          size="large"
          icon="download"
          label={t(runningTaskName === 'restore' ? 'card.restoring' : 'card.restore')}
          disabled={runningTaskName !== null}
          onPress={() => runTask('restore')}
          className="grow"
        />
      </View>
    </Card>
  );
}
