import { EMPTY_DRAFT, findDraftSourceScale } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import { useReplaceDraft } from '../../hooks/use-replace-draft';
import { useStudio } from '../../hooks/use-studio';

/** Names the scale that the draft was loaded from. Its action returns to an empty new scale. */
export function EditBanner(): ReactElement | null {
  const { t } = useTranslation(['galaxy', 'common']);
  const sourceScale = useStudio(findDraftSourceScale);
  const replaceDraft = useReplaceDraft();
  if (sourceScale === null) return null;

  return (
    <Banner
      icon="edit-2"
      iconColor="detailText"
      message={t(sourceScale.builtIn ? 'editingCopy' : 'editing', { name: sourceScale.name })}
      maxLineCount={2}
      action={{ label: t('common:actions.cancel'), onPress: () => void replaceDraft(EMPTY_DRAFT) }}
    />
  );
}
