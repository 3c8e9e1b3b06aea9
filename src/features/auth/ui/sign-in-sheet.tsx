import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/shared/ui';

import type { CodeRequest } from '../hooks/use-sign-in';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

type SignInSheetProps = { visible: boolean; onClose: () => void };

/** Asks for an email address, then for the mailed code. Reopening resumes the same step. */
export function SignInSheet({ visible, onClose }: SignInSheetProps) {
  const { t } = useTranslation('auth');
  const [email, setEmail] = useState('');
  const [request, setRequest] = useState<CodeRequest | null>(null);
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={request ? t('code.title') : t('email.title')}
      subtitle={request ? t('code.subtitle', { email: request.email }) : t('email.subtitle')}
    >
      {request ? (
        <CodeStep
          request={request}
          onCodeSent={setRequest}
          onChangeEmail={() => setRequest(null)}
        />
      ) : (
        <EmailStep initialEmail={email} onChangeEmail={setEmail} onCodeSent={setRequest} />
      )}
    </Sheet>
  );
}
