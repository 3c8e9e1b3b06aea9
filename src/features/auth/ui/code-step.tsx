import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode } from '@/shared/api';
import { formatDuration } from '@/shared/lib/format-duration';
import { playHaptic } from '@/shared/lib/haptics';
import { useCountdown } from '@/shared/lib/use-countdown';
import { Button, ErrorText, PillButton, useToast } from '@/shared/ui';

import { useRequestCode, useSignIn, type CodeRequest } from '../hooks/use-sign-in';
import { CODE_LENGTH } from '../lib/sign-in-input';
import { CodeInput } from './code-input';

type CodeStepProps = {
  request: CodeRequest;
  onCodeSent: (request: CodeRequest) => void;
  onChangeEmail: () => void;
};

export function CodeStep({ request, onCodeSent, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation(['auth', 'common']);
  const showToast = useToast();
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const secondsUntilResend = useCountdown(request.resendAt);
  const [code, setCode] = useState('');

  function submitCode(completeCode: string) {
    signIn.mutate(
      { email: request.email, code: completeCode },
      {
        onError: (error) => {
          playHaptic('warning');
          // After a network failure the code stays, so that Continue can repeat it.
          if (getErrorCode(error) === 'invalid_code') setCode('');
        },
      },
    );
  }

  function changeCode(nextCode: string) {
    if (signIn.isPending || nextCode === code) return;
    setCode(nextCode);
    signIn.reset();
    requestCode.reset();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode() {
    signIn.reset();
    requestCode.mutate(request.email, {
      onSuccess: (nextRequest) => {
        setCode('');
        onCodeSent(nextRequest);
        showToast(t('code.resent'));
      },
    });
  }

  return (
    <View style={styles.step}>
      <CodeInput
        code={code}
        isInvalid={getErrorCode(signIn.error) === 'invalid_code'}
        onChangeCode={changeCode}
      />
      <ErrorText error={signIn.error ?? requestCode.error} />
      <View style={styles.actions}>
        <PillButton
          label={
            secondsUntilResend > 0
              ? t('code.resendIn', { time: formatDuration(secondsUntilResend * 1000) })
              : t('code.resend')
          }
          size="small"
          variant={secondsUntilResend > 0 ? 'muted' : 'accent'}
          disabled={secondsUntilResend > 0}
          loading={requestCode.isPending}
          onPress={resendCode}
        />
        <PillButton
          label={t('code.changeEmail')}
          size="small"
          variant="plain"
          onPress={onChangeEmail}
          style={styles.changeEmail}
        />
      </View>
      <Button
        label={t('common:continue')}
        disabled={code.length < CODE_LENGTH}
        loading={signIn.isPending}
        onPress={() => submitCode(code)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: 14 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
  changeEmail: { paddingHorizontal: 6 },
});
