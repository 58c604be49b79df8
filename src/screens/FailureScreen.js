import { Button } from '../components/Button';
import { Leaf } from '../components/Picture';
import { Screen, ScrollBody } from '../components/Screen';
import { Text } from '../components/Text';
import { t } from '../i18n';
import { actions } from '../store';
import { styles } from '../styles/FailureScreen.style';

function Failure({ title, message, label, onPress }) {
  return (
    <Screen>
      <ScrollBody contentStyle={styles.content}>
        <Leaf size={56} />
        <Text variant="display" level={1}>
          {title}
        </Text>
        <Text role="alert">{message}</Text>
        <Button label={label} onPress={onPress} />
      </ScrollBody>
    </Screen>
  );
}

export function LoadFailedScreen() {
  return (
    <Failure
      title={t('failure.loadTitle')}
      message={t('failure.load')}
      label={t('common.retry')}
      onPress={actions.load}
    />
  );
}

export function CrashScreen({ resetErrorBoundary }) {
  return (
    <Failure
      title={t('failure.crashTitle')}
      message={t('failure.crash')}
      label={t('common.backHome')}
      onPress={resetErrorBoundary}
    />
  );
}
