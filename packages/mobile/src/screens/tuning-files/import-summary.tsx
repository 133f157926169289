import type { ImportOutcome } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useShowMyScales } from '../../hooks/use-show-my-scales';
import { OutcomeList } from './outcome-list';
import { OutcomeRow } from './outcome-row';

/** More outcomes than this get a full-height, filterable, virtualized list. */
const MAX_INLINE_OUTCOME_COUNT = 6;

interface ImportSummaryProps {
  outcomes: readonly ImportOutcome[];
  onClose: () => void;
}

export function ImportSummary({ outcomes, onClose }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation('tuningFiles', { keyPrefix: 'import' });
  const showMyScales = useShowMyScales();
  const addedScales = outcomes.flatMap((outcome) =>
    outcome.status === 'added' || outcome.status === 'adjusted' ? outcome.scale : [],
  );
  const title = t('summaryTitle', { count: addedScales.length });
  useAnnouncement(title);

  const action =
    addedScales.length > 0
      ? { label: t('showScales'), onPress: () => showMyScales(addedScales[0].id) }
      : { label: t('done'), onPress: onClose };
  const isInline = outcomes.length <= MAX_INLINE_OUTCOME_COUNT;
  return (
    <Sheet
      title={title}
      layout={isInline ? 'menu' : 'list'}
      footer={<Button size="large" variant="primary" {...action} />}
    >
      {isInline ? (
        outcomes.map((outcome, index) => <OutcomeRow key={index} outcome={outcome} />)
      ) : (
        <OutcomeList outcomes={outcomes} />
      )}
    </Sheet>
  );
}
