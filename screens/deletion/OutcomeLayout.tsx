import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import StepIntro from '../../components/account/StepIntro';
import Screen from '../../components/Screen';

type OutcomeLayoutProps = ComponentProps<typeof StepIntro> & { actions?: ReactNode };

/** Has no Back, since there may be no account to go back to. */
export default function OutcomeLayout({
  actions,
  children,
  ...intro
}: PropsWithChildren<OutcomeLayoutProps>) {
  return (
    <Screen header={<View className="h-8" />} footer={actions}>
      <StepIntro {...intro} />
      {children}
    </Screen>
  );
}
