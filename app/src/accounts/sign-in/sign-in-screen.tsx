import type { Applicant } from '@coached/domain/accounts/forms';
import type { Account } from '@coached/domain/accounts/routes';
import { inviteCodeIn } from '@coached/domain/coaching/invite';
import { type ReactNode, useEffect, useState } from 'react';
import { usePlatform } from '../../platform/platform.ts';
import { useBackButton } from '../../ui/use-back-button';
import { CodeStep } from './code-step.tsx';
import { PasskeyStep } from './passkey-step.tsx';
import { SignInStep } from './sign-in-step.tsx';
import { SignUpStep } from './sign-up-step.tsx';

type Step = { applicant: Applicant } & (
  | { name: 'signIn' | 'signUp' | 'code' }
  | { name: 'passkey'; account: Account }
);

interface Props {
  onSignedIn: (account: Account, isNew: boolean) => void;
}

function Steps({ inviteCode, onSignedIn }: Props & { inviteCode: string | undefined }): ReactNode {
  const { passkeys } = usePlatform();
  const [step, setStep] = useState<Step>({
    name: inviteCode ? 'signUp' : 'signIn',
    applicant: { email: '', inviteCode },
  });
  const { applicant } = step;
  const finish = (account: Account): void => onSignedIn(account, applicant.role !== undefined);
  const askForCode = (next: Applicant): void => setStep({ name: 'code', applicant: next });

  const back = {
    signIn: undefined,
    signUp: (): void => setStep({ name: 'signIn', applicant: { email: applicant.email } }),
    code: (): void => setStep({ name: applicant.role ? 'signUp' : 'signIn', applicant }),
    passkey: undefined,
  };
  useBackButton(back[step.name]);

  switch (step.name) {
    case 'signIn':
      return (
        <SignInStep
          email={applicant.email}
          onCodeSent={askForCode}
          onSignedIn={finish}
          onSignUp={(email) => setStep({ name: 'signUp', applicant: { email, inviteCode } })}
        />
      );
    case 'signUp':
      return (
        <SignUpStep
          applicant={applicant}
          onCodeSent={askForCode}
          onSignIn={(email) => setStep({ name: 'signIn', applicant: { email } })}
        />
      );
    case 'code':
      return (
        <CodeStep
          applicant={applicant}
          onBack={back.code}
          onVerified={(account) =>
            passkeys ? setStep({ name: 'passkey', applicant, account }) : finish(account)
          }
        />
      );
    case 'passkey':
      return <PasskeyStep account={step.account} onDone={() => finish(step.account)} />;
  }
}

export function SignInScreen(props: Props): ReactNode {
  const { links } = usePlatform();
  const [link, setLink] = useState(links.opening);
  useEffect(() => links.onOpen(setLink), [links]);
  const inviteCode = inviteCodeIn(link ?? '');
  return <Steps key={inviteCode} inviteCode={inviteCode} {...props} />;
}
