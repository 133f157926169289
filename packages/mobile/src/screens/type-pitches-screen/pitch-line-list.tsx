import {
  snapCents,
  transposeFrequencyHz,
  type PitchContext,
  type PitchForm,
  type PitchFormReading,
} from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Card } from '../../components/card';
import { ErrorText } from '../../components/error-text';
import { SectionLabel } from '../../components/section-label';
import { useAudition } from '../../hooks/use-audition';
import { useStableCallback } from '../../hooks/use-stable-callback';
import { formatFormProblem, formatLineNote } from './format-reading';
import { PitchLineRow } from './pitch-line-row';
import { useLineEditor } from './use-line-editor';

interface PitchLineListProps {
  form: PitchForm;
  reading: PitchFormReading;
  context: PitchContext;
  onChange: (form: PitchForm) => void;
}

export function PitchLineList({
  form,
  reading: { lineReadings, problem },
  context,
  onChange,
}: PitchLineListProps): ReactElement {
  const { t } = useTranslation('typePitches');
  const editor = useLineEditor(form, onChange);
  const auditionNote = useAudition();
  const playCents = useStableCallback((cents: number) => {
    auditionNote(transposeFrequencyHz(context.rootHz, snapCents(cents, context.tuningId)));
  });

  return (
    <View className="gap-2">
      <SectionLabel label={t('pitches')} />
      <Card className="overflow-hidden">
        <View accessible className="min-h-[36px] flex-row items-center">
          <AppText size="detail" color="captionText" className="w-10 text-center">
            0
          </AppText>
          <AppText size="detail" color="captionText">
            {t('root')}
          </AppText>
        </View>
        {lineReadings.map((reading, lineIndex) => (
          <PitchLineRow
            key={form.lines[lineIndex].id}
            line={form.lines[lineIndex]}
            lineIndex={lineIndex}
            cents={'pitch' in reading ? reading.pitch.cents : null}
            note={formatLineNote(reading)}
            error={reading.kind === 'error' ? reading.error : null}
            isLast={lineIndex === form.lines.length - 1}
            editor={editor}
            onPlay={playCents}
          />
        ))}
      </Card>
      {problem?.code === 'tooManyPitches' && <ErrorText message={formatFormProblem(problem)} />}
    </View>
  );
}
