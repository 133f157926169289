import { createCentsDegree, createRatioDegree, type Degree } from '@kleisma/core';
import type { ComponentType } from 'react';

import type guideText from '../../locales/en/guide.json';
import type { TabName } from '../../theme/tab-icons';
import { CentsDrawing } from './drawings/cents-drawing';
import { GalaxyDrawing } from './drawings/galaxy-drawing';
import { ControlHelpDrawing, MultiTouchDrawing, SoundDrawing } from './drawings/help-drawings';
import { LibraryDrawing } from './drawings/library-drawing';
import { PitchBendDrawing, ScaleStepsDrawing } from './drawings/midi-drawings';
import { KeyboardDrawing, LaunchpadDrawing, SequencerDrawing } from './drawings/playing-drawings';
import { RatiosDrawing } from './drawings/ratios-drawing';
import { TuningsDrawing } from './drawings/tunings-drawing';

export const CHAPTER_IDS = ['basics', 'tabs', 'midi', 'help'] as const;

export type ChapterId = (typeof CHAPTER_IDS)[number];

export interface GuideTopic {
  id: keyof typeof guideText.topics;
  /** SVG shapes inside `DRAWING_WIDTH` by `DRAWING_HEIGHT`. */
  Drawing: ComponentType;
  /** Intervals that the reader can hear. */
  examples?: Degree[];
  /** The tab that the topic's button opens. */
  tabName?: TabName;
}

export const TOPICS_BY_CHAPTER: Record<ChapterId, GuideTopic[]> = {
  basics: [
    { id: 'cents', Drawing: CentsDrawing, examples: [300, 350, 400].map(createCentsDegree) },
    {
      id: 'ratios',
      Drawing: RatiosDrawing,
      examples: [createRatioDegree(3, 2), createRatioDegree(5, 4), createRatioDegree(16, 15)],
    },
    { id: 'tunings', Drawing: TuningsDrawing },
  ],
  tabs: [
    { id: 'galaxy', Drawing: GalaxyDrawing, tabName: 'Galaxy' },
    { id: 'keyboard', Drawing: KeyboardDrawing, tabName: 'Keyboard' },
    { id: 'sequencer', Drawing: SequencerDrawing, tabName: 'Sequencer' },
    { id: 'launchpad', Drawing: LaunchpadDrawing, tabName: 'Launchpad' },
    { id: 'library', Drawing: LibraryDrawing, tabName: 'Library' },
  ],
  midi: [
    { id: 'midiExport', Drawing: PitchBendDrawing, tabName: 'Sequencer' },
    { id: 'midiLayouts', Drawing: ScaleStepsDrawing },
  ],
  help: [
    { id: 'noSound', Drawing: SoundDrawing },
    { id: 'multiTouch', Drawing: MultiTouchDrawing },
    { id: 'controlHelp', Drawing: ControlHelpDrawing },
  ],
};
