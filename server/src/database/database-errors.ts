import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';
import { codeOf } from '../common/error-code';

const NETWORK_FAULT = /^E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)/;
// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const SERVER_FAULT = /^(08|53|57)/;
// pg gives these no code.
const LOST_CONNECTION =
  /Connection terminated|timeout exceeded when trying to connect|not queryable/;

export function isOutage(error: Error): boolean {
  const code = codeOf(error) ?? '';
  return (
    NETWORK_FAULT.test(code) ||
    SERVER_FAULT.test(code) ||
    LOST_CONNECTION.test(error.message) ||
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError
  );
}

export const isDeadlock = (error: unknown) => codeOf(error) === '40P01';

/** For `.catch()`: a broken unique key becomes the given refusal. */
export const onDuplicate = (refusal: () => Error) => (error: unknown) => {
  throw codeOf(error) === '23505' ? refusal() : error;
};
