import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StyledText from '../../components/StyledText';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import { nicknameKey } from '../../shared/nickname';
import type { Account } from '../../shared/responses/accounts';

interface TypedConfirmationProps {
  account: Account;
  disabled: boolean;
  busy: boolean;
  onConfirm(): void;
}

const Word = ({ text }: { text: string }) => <StyledText variant="bodyStrong">{text}</StyledText>;

/** A member who has no nickname yet types their email instead. */
export default function TypedConfirmation({
  account,
  disabled,
  busy,
  onConfirm,
}: TypedConfirmationProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const expected = account.nickname ?? account.email;
  return (
    <View className="mt-auto gap-3 pt-2">
      <StyledText>
        <Trans
          t={t}
          i18nKey="deletion.typeToConfirm"
          components={{ word: <Word text={expected} /> }}
        />
      </StyledText>
      <TextField
        label={t(account.nickname ? 'auth.nickname.label' : 'auth.email.label')}
        hideLabel
        value={typed}
        onChangeText={setTyped}
        inputMode={account.nickname ? 'text' : 'email'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        variant="danger"
        label={t('deletion.submit')}
        disabled={disabled || nicknameKey(typed) !== nicknameKey(expected)}
        busy={busy}
        onPress={onConfirm}
      />
    </View>
  );
}
