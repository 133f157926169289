import { sortByLatestUpdate, type Pattern } from '@kleisma/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { Sheet } from '../../components/sheet';
import { SheetTitle } from '../../components/sheet-title';
import { useStudio } from '../../hooks/use-studio';
import { ExampleList } from './example-list';
import { PatternRow } from './pattern-row';
import { usePatternActions } from './use-pattern-actions';

export function PatternPickerSheet(): ReactElement {
  const { t } = useTranslation('patterns');
  const actions = usePatternActions();
  const patternsById = useStudio((data) => data.patterns);
  const patterns = useMemo(() => sortByLatestUpdate(patternsById.values()), [patternsById]);
  const listRef = useRef<FlashListRef<Pattern>>(null);
  const firstPatternId = patterns[0].id;

  // A renamed or duplicated pattern sorts first, and the list follows it.
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [firstPatternId]);

  const header = (
    <View className="flex-row items-center justify-between">
      <SheetTitle title={t('picker.title')} />
      <Button
        variant="primary"
        icon="plus"
        label={t('picker.new')}
        onPress={actions.openNewPattern}
      />
    </View>
  );

  function renderRow({ item: pattern }: { item: Pattern }): ReactElement {
    const menuButton = (
      <IconButton
        icon="more-horizontal"
        variant="plain"
        label={t('picker.menu', { name: pattern.name })}
        onPress={() => actions.showPatternMenu(pattern)}
      />
    );
    return (
      <PatternRow
        pattern={pattern}
        trailing={menuButton}
        onPress={() => actions.openStoredPattern(pattern)}
      />
    );
  }

  return (
    <Sheet title={t('picker.title')} header={header} layout="list">
      <FlashList
        ref={listRef}
        data={patterns}
        renderItem={renderRow}
        keyExtractor={(pattern) => pattern.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={<ExampleList onOpen={actions.openExample} />}
      />
    </Sheet>
  );
}
