import { useTranslation } from 'react-i18next';
import { restart, restartAtHome } from '../../platform/restart';
import { restartAtRest } from '../../stores/phone';
import Button from '../Button';
import HeroPage from '../HeroPage';
import ThemedText from '../ThemedText';

const RETRY = { label: 'common.retry', run: restart };

const REASONS = {
  otherTab: { icon: 'browsers-outline' },
  insecure: { icon: 'lock-open-outline' },
  newer: { icon: 'arrow-up-circle-outline', action: RETRY },
  unreadable: { icon: 'file-tray-full-outline', action: RETRY, showsError: true },
  crashed: {
    icon: 'bandage-outline',
    action: { label: 'stopped.home', run: () => restartAtRest(restartAtHome) },
    showsError: true,
  },
};

/** Stands in for the whole app when it cannot go on: what happened, and what to do. */
export default function StoppedPage({ reason, error }) {
  const { t } = useTranslation();
  const { icon, action, showsError } = REASONS[reason];
  return (
    <HeroPage
      icon={icon}
      title={t(`stopped.${reason}.title`)}
      message={t(`stopped.${reason}.message`)}
      footer={action && <Button label={t(action.label)} testID="restart" onPress={action.run} />}
    >
      {showsError && (
        <ThemedText variant="caption" tone="quiet" centred selectable>
          {t('stopped.cause', { cause: String(error?.message ?? error).replace(/^Error: /, '') })}
        </ThemedText>
      )}
    </HeroPage>
  );
}
