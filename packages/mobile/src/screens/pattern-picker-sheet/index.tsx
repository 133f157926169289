import { sortByLatestUpdate, type Pattern } from '@kleisma/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { SectionLabel } from '../../components/section-label';
import { SegmentedControl } from '../../components/segmented-control';
import { Sheet } from '../../components/sheet';
import { SheetTitle } from '../../components/sheet-title';
import { useStudio } from '../../hooks/use-studio';
import { ExampleList } from './example-list';
import { PatternRow } from './pattern-row';
import { usePatternActions } from './use-pattern-actions';

const SECTION_IDS = ['myPatterns', 'examples'] as const;
/** More patterns would push the examples out of view, so each section then has its own tab. */
const MAX_PATTERN_COUNT_WITHOUT_TABS = 3;

export function PatternPickerSheet(): ReactElement {
  const { t } = useTranslation('patterns');
  const actions = usePatternActions();
  const patternsById = useStudio((data) => data.patterns);
  const patterns = useMemo(() => sortByLatestUpdate(patternsById.values()), [patternsById]);
  const listRef = useRef<FlashListRef<Pattern>>(null);
  const firstPatternId = patterns[0].id;
  const [sectionId, setSectionId] = useState<(typeof SECTION_IDS)[number]>('myPatterns');
  const hasTabs = patterns.length > MAX_PATTERN_COUNT_WITHOUT_TABS;

  // A renamed or duplicated pattern sorts first, and the list follows it.
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [firstPatternId]);

  const header = (
    <>
      <View className="flex-row items-center justify-between">
        <SheetTitle title={t('picker.title')} />
        <Button
          variant="primary"
          icon="plus"
          label={t('picker.new')}
          onPress={actions.openNewPattern}
        />
      </View>
      {hasTabs && (
        <SegmentedControl
          label={t('picker.title')}
          options={SECTION_IDS.map((value) => ({ value, label: t(`picker.${value}`) }))}
          value={sectionId}
          onChange={setSectionId}
        />
      )}
    </>
  );

  const exampleList = <ExampleList onOpen={actions.openExample} />;
  const exampleSection = (
    <>
      <View className="px-4 pb-1 pt-5">
        <SectionLabel label={t('picker.examples')} />
      </View>
      {exampleList}
    </>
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
      {hasTabs && sectionId === 'examples' ? (
        <ScrollView>{exampleList}</ScrollView>
      ) : (
        <FlashList
          ref={listRef}
          data={patterns}
          renderItem={renderRow}
          keyExtractor={(pattern) => pattern.id}
          maintainVisibleContentPosition={{ disabled: true }}
          ListFooterComponent={hasTabs ? null : exampleSection}
        />
      )}
    </Sheet>
  );
}
