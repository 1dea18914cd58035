import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { getCommunityInviteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { ActionButton } from '../../../components/ActionButton';
import { FormTextField } from '../../../components/FormTextField';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { useReplaceScreen } from '../../../components/useReplaceScreen';
import { MembersIllustration } from '../illustrations/MembersIllustration';
import { JOIN_CODE_LENGTH, parseJoinCode } from './membership';

export function CommunityJoinFormScreen() {
  const { t } = useTranslation('communities');
  const queryClient = useQueryClient();
  const replaceScreen = useReplaceScreen();
  const getErrorMessage = useErrorMessage();
  const codeSchema = z
    .string()
    .overwrite(parseJoinCode)
    .length(JOIN_CODE_LENGTH, t('join.codeError'));
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ code: codeSchema })),
    defaultValues: { code: '' },
  });

  const findCommunity = handleSubmit(async ({ code }) => {
    try {
      await queryClient.fetchQuery({
        ...getCommunityInviteOptions({ path: { code } }),
        networkMode: 'always',
      });
      replaceScreen('CommunityInvite', { code });
    } catch (error) {
      setError('code', { message: getErrorMessage(error) });
    }
  });

  return (
    <ScreenLayout
      title={t('join.title')}
      isScrollable
      background="card"
      footer={
        <ActionButton
          requiresNetwork
          label={t('join.find')}
          isLoading={formState.isSubmitting}
          onPress={findCommunity}
        />
      }
    >
      <View style={styles.illustration}>
        <MembersIllustration />
      </View>
      <FormTextField
        control={control}
        name="code"
        icon={KeyRound}
        label={t('join.code')}
        hint={t('join.codeHint')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="go"
        isLeftToRight
        onSubmitEditing={() => findCommunity()}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
});
