import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { AddressStep } from '@/components/sign-in/AddressStep';
import { CodeStep } from '@/components/sign-in/CodeStep';
import { type SignInAddress, signInAddressSchema } from '@/domain/api/sign-in-endpoints';
import { useCodeSignIn } from '@/hooks/accounts/useSignIn';
import { getDeviceRegion } from '@/lib/device-region';

const CODE_STEP_PROPS = {
  email: { icon: 'email-outline', title: 'Check your email' },
  phone: { icon: 'message-text-outline', title: 'Check your messages' },
} as const;

export function SignInScreen() {
  // Held here, so that the address is still there after going back from the code.
  const form = useForm<SignInAddress>({
    resolver: zodResolver(signInAddressSchema),
    defaultValues: { method: 'email', address: '' },
  });
  const { sentCode, requestCode, discardCode, signIn } = useCodeSignIn();

  function submitAddress(address: SignInAddress) {
    return requestCode(address.method === 'phone' ? { ...address, region: getDeviceRegion() } : address);
  }

  if (!sentCode) return <AddressStep form={form} onSubmit={submitAddress} />;
  return (
    <CodeStep
      {...CODE_STEP_PROPS[sentCode.input.method]}
      introduction="A code is on its way if there is an account for"
      address={sentCode.address}
      resendAtMs={sentCode.resendAtMs}
      submitLabel="Sign in"
      failureTitle="Couldn't sign in"
      onSubmit={(code) => signIn(sentCode.input, code)}
      onResend={() => requestCode(sentCode.input)}
      onBack={discardCode}
    />
  );
}
