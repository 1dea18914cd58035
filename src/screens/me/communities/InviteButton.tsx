import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CommunityResponse } from '../../../api/generated';
import { ActionButton } from '../../../components/ActionButton';
import { BottomSheet } from '../../../components/BottomSheet';
import { QrCode } from '../../../components/QrCode';
import { showToast } from '../../../components/showToast';
import { ThemedText } from '../../../components/ThemedText';
import { useServices } from '../../../services';
import { spacingScale } from '../../../theme/spacingScale';

export function InviteButton({ community }: { community: CommunityResponse }) {
  const { t } = useTranslation('communities');
  const { clipboard, sharing } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name, joinCode, inviteUrl } = community;

  function copyCode() {
    clipboard.copyText(joinCode);
    showToast({ message: t('invite.copied') });
  }

  function shareLink() {
    sharing.share({
      title: name,
      message: t('invite.message', { name, code: joinCode }),
      url: inviteUrl,
    });
  }

  return (
    <>
      <ActionButton
        icon={UserPlus}
        label={t('invite.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        title={t('invite.action')}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <>
            <ActionButton
              icon={Share2}
              label={t('invite.share')}
              onPress={shareLink}
            />
            <ActionButton
              variant="tinted"
              icon={Copy}
              label={t('invite.copy')}
              onPress={copyCode}
            />
          </>
        }
      >
        <View style={styles.code}>
          <QrCode value={inviteUrl} size={184} label={t('invite.qrLabel')} />
          <ThemedText
            variant="headline"
            color="brand"
            isLeftToRight
            // Spelled out, or a screen reader would pronounce it as a word.
            aria-label={[...joinCode].join(' ')}
            style={styles.codeText}
          >
            {joinCode}
          </ThemedText>
          <ThemedText color="secondary" isCentered>
            {t('invite.description')}
          </ThemedText>
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', gap: spacingScale.sm },
  codeText: { letterSpacing: 3 },
});
