import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks/app-context';
import { usePlayback } from '../hooks/use-playback';
import type { SilentModeState } from '../services/app-services';
import { Banner } from './banner';

interface SilentModeNotice {
  state: SilentModeState;
  /** A dismissal lasts until `state` changes. */
  isDismissed: boolean;
}

/** Says why there may be no sound: a failed engine, silent mode, or a volume of zero. */
export function AudioBanner(): ReactElement | null {
  const { t } = useTranslation('audio');
  const { silentModeMonitor } = useServices();
  const hasEngineFailed = usePlayback((state) => state.hasEngineFailed);
  const restartEngine = usePlayback((state) => state.restartEngine);
  const [notice, setNotice] = useState<SilentModeNotice>({ state: 'unknown', isDismissed: false });

  useEffect(() => {
    return silentModeMonitor.subscribe((state) =>
      setNotice((current) => (current.state === state ? current : { state, isDismissed: false })),
    );
  }, [silentModeMonitor]);

  if (hasEngineFailed) {
    return (
      <Banner
        icon="alert-circle"
        iconColor="danger"
        message={t('engineFailed')}
        action={{ label: t('retry'), onPress: restartEngine }}
      />
    );
  }
  if (notice.isDismissed || notice.state === 'audible' || notice.state === 'unknown') return null;
  return (
    <Banner
      icon={notice.state === 'silent' ? 'bell-off' : 'volume-x'}
      message={t(notice.state)}
      onDismiss={() => setNotice({ ...notice, isDismissed: true })}
    />
  );
}
