import type { GeneratorSettings } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/app-text';
import { EqualDivisionControls } from './equal-division-controls';
import { HarmonicSegmentControls } from './harmonic-segment-controls';
import { MosControls } from './mos-controls';
import { ProductSetControls } from './product-set-controls';

interface FamilyControlsProps {
  settings: GeneratorSettings;
  /** Moves the explanation below the controls, so that the main control needs no scrolling. */
  isCompact: boolean;
  onChange: (changes: Partial<GeneratorSettings>) => void;
}

export function FamilyControls({
  settings,
  isCompact,
  onChange,
}: FamilyControlsProps): ReactElement {
  const { t } = useTranslation('explore');
  const { familyId } = settings;
  const explanation = (
    <AppText size="detail" color="detailText" className="px-4">
      {t(`${familyId}.explanation`)}
    </AppText>
  );
  return (
    <>
      {!isCompact && explanation}
      {familyId === 'equalDivision' && (
        <EqualDivisionControls
          value={settings.equalDivision}
          onChange={(equalDivision) => onChange({ equalDivision })}
        />
      )}
      {familyId === 'mos' && (
        <MosControls value={settings.mos} onChange={(mos) => onChange({ mos })} />
      )}
      {familyId === 'harmonicSegment' && (
        <HarmonicSegmentControls
          value={settings.harmonicSegment}
          onChange={(harmonicSegment) => onChange({ harmonicSegment })}
        />
      )}
      {familyId === 'productSet' && (
        <ProductSetControls
          value={settings.productSet}
          onChange={(productSet) => onChange({ productSet })}
        />
      )}
      {isCompact && explanation}
    </>
  );
}
