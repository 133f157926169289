import type { ImportOutcome } from '@kleisma/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/chip-row';
import { OutcomeRow } from './outcome-row';

/** In display order: the files that need attention come first. */
const STATUSES = ['refused', 'adjusted', 'duplicate', 'added'] as const;

interface OutcomeGroup {
  filter: ImportOutcome['status'] | 'all';
  outcomes: ImportOutcome[];
}

/** Returns the group of all outcomes, then one group for each status that occurs. */
function groupOutcomes(outcomes: readonly ImportOutcome[]): OutcomeGroup[] {
  const statusGroups = STATUSES.map((status) => ({
    filter: status,
    outcomes: outcomes.filter((outcome) => outcome.status === status),
  })).filter((group) => group.outcomes.length > 0);
  const sortedOutcomes = statusGroups.flatMap((group) => group.outcomes);
  return [{ filter: 'all', outcomes: sortedOutcomes }, ...statusGroups];
}

export function OutcomeList({ outcomes }: { outcomes: readonly ImportOutcome[] }): ReactElement {
  const { t } = useTranslation('tuningFiles', { keyPrefix: 'import' });
  const groups = useMemo(() => groupOutcomes(outcomes), [outcomes]);
  const [groupIndex, setGroupIndex] = useState(0);
  const hasMixedStatuses = groups.length > 2;
  const options = groups.map((group, index) => ({
    value: index,
    label: t(`filters.${group.filter}`, { count: group.outcomes.length }),
  }));

  return (
    <>
      {hasMixedStatuses && (
        <ChipRow
          label={t('filter')}
          options={options}
          value={groupIndex}
          onChange={setGroupIndex}
        />
      )}
      <FlashList
        key={groupIndex}
        data={groups[groupIndex].outcomes}
        getItemType={(outcome) => outcome.status}
        renderItem={({ item }) => <OutcomeRow outcome={item} />}
      />
    </>
  );
}
