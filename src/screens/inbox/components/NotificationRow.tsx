import { describeNotification } from '@damla/common/notificationText';
import Monitor from 'lucide-react-native/icons/monitor';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NotificationResponse } from '../../../api/generated';
import { ContentCard } from '../../../components/ContentCard';
import { IconCaption } from '../../../components/IconCaption';
import { StatusTag } from '../../../components/StatusTag';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOpenItem } from '../../../itemRoutes';
import {
  getNotificationTarget,
  isPanelNotification,
} from '../../../sync/notifications/notificationTarget';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { NotificationIcon } from './NotificationIcon';

interface NotificationRowProps {
  notification: NotificationResponse;
  isNew: boolean;
}

export function NotificationRow({ notification, isNew }: NotificationRowProps) {
  const { t, i18n } = useTranslation('inbox');
  const formatters = useFormatters();
  const isLargeText = useIsLargeText();
  const openItem = useOpenItem();
  const target = getNotificationTarget(notification);
  const { title, body } = describeNotification(notification, i18n, formatters);

  return (
    <ContentCard
      accessible
      onPress={target ? () => openItem(target.type, target.id) : undefined}
      style={styles.card}
    >
      {!isLargeText && <NotificationIcon type={notification.type} />}
      <View style={styles.texts}>
        <ThemedText variant={isNew ? 'labelStrong' : 'label'}>
          {title}
        </ThemedText>
        {body ? <ThemedText color="secondary">{body}</ThemedText> : null}
        {isPanelNotification(notification) && (
          <IconCaption icon={Monitor} text={t('inPanel')} />
        )}
        <View style={styles.footer}>
          <ThemedText variant="caption" color="caption">
            {formatters.formatElapsedTime(notification.createdAt)}
          </ThemedText>
          {isNew && <StatusTag tone="brand" label={t('new')} />}
        </View>
      </View>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacingScale.md },
  texts: { flex: 1, gap: spacingScale.xxs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
