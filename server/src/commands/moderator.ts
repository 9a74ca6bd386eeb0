import type { Role } from '../../../shared/enums';
import { CodeRequestPayload } from '../../../shared/payloads/accounts';
import { checkPayload } from '../../../shared/validation/check-payload';
import { SetupError } from '../common/setup-error';
import { User } from '../users/entities/user.entity';
import { runCommand } from './run-command';

const ROLE_AFTER = new Map<string, Role>([
  ['grant', 'moderator'],
  ['revoke', 'member'],
]);

runCommand(async database => {
  const [action, email, ...extra] = process.argv.slice(2);
  const role = ROLE_AFTER.get(action);
  const { payload, problems } = checkPayload(CodeRequestPayload, { email });
  if (!role || problems.email || extra.length > 0) {
    throw new SetupError('Usage: npm run moderator -- grant|revoke EMAIL');
  }
  const { affected } = await database.orm.update(User, { authSubject: payload.email }, { role });
  if (!affected) {
    throw new SetupError(
      `No member has the address ${payload.email}. They must sign in once first.`,
    );
  }
  console.log(`${payload.email} is now a ${role}.`);
});
