import { isEmail, IsOptional } from 'class-validator';
import { NICKNAME_LENGTH, SIGN_IN_CODE_DIGITS } from '../limits';
import { isReservedNickname, nicknameKey, normaliseNickname } from '../nickname';
import { isStorable, textLength } from '../text';
import { All, CheckText, FromText, TextOf, YesOrNo } from '../validation/rules';

const SIGN_IN_CODE = new RegExp(`^\\d{${SIGN_IN_CODE_DIGITS}}$`);
const RECEIPT_KEY_LENGTH = { min: 16, max: 128 };
const RECEIPT_KEY = new RegExp(`^[\\w-]{${RECEIPT_KEY_LENGTH.min},${RECEIPT_KEY_LENGTH.max}}$`);

// A quoted local part may hold commas and line breaks, which a mail header would misread.
const isPlainAddress = (text: string) => isStorable(text) && !text.includes('"') && isEmail(text);

export class CodeRequestPayload {
  @FromText(text => text.normalize().trim().toLowerCase())
  @CheckText({ rule: 'email' }, isPlainAddress)
  email!: string;
}

export class SignInPayload extends CodeRequestPayload {
  @FromText(text => text.replace(/\s/g, ''))
  @CheckText({ rule: 'signInCode' }, text => SIGN_IN_CODE.test(text))
  code!: string;
}

export class RefreshPayload {
  @TextOf({ min: 1, max: 1000 })
  refreshToken!: string;
}

export class NicknamePayload {
  @All(
    FromText(normaliseNickname),
    TextOf(NICKNAME_LENGTH),
    CheckText(
      { rule: 'visibleNickname', values: NICKNAME_LENGTH },
      text => textLength(nicknameKey(text)) >= NICKNAME_LENGTH.min,
    ),
    CheckText({ rule: 'reservedNickname' }, text => !isReservedNickname(text)),
  )
  nickname!: string;
}

export class DeleteAccountPayload {
  @IsOptional()
  @YesOrNo()
  erasePostsNow?: boolean;

  @IsOptional()
  @CheckText({ rule: 'receiptKey', values: RECEIPT_KEY_LENGTH }, text => RECEIPT_KEY.test(text))
  receiptKey?: string;
}
