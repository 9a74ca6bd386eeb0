import { IsOptional } from 'class-validator';
import { CodeRequestPayload, SignInPayload } from '../../../../shared/payloads/accounts';
import { All, FromText, YesOrNo } from '../../../../shared/validation/rules';

const Checkbox = () =>
  All(
    IsOptional(),
    FromText(text => text === 'on' || text),
    YesOrNo(),
  );

export class CodeForm extends CodeRequestPayload {
  /** Carried along when a new code is asked for. */
  @Checkbox()
  erasePostsNow?: boolean;
}

export class ConfirmForm extends SignInPayload {
  @Checkbox()
  erasePostsNow?: boolean;
}
